import { changePasswordSchema, MIN_PASSWORD_LENGTH } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import {
  PASSWORD_CONFIRMATION_FIELD,
  PASSWORD_MISMATCH_RULE,
} from '../../../domain/password-confirmation';
import { FormField } from '../../components/FormField';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { SubmitButton } from '../../components/SubmitButton';
import { ThemedText } from '../../components/ThemedText';
import {
  CURRENT_PASSWORD_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from '../../constants/input-props';
import { useOverlay } from '../../hooks/useOverlay';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { AccountScreenProps } from '../../navigation/route-params';
import { useAccount } from '../../providers/AccountProvider';

const passwordFormSchema = changePasswordSchema
  .safeExtend(PASSWORD_CONFIRMATION_FIELD)
  .refine(values => values.newPassword === values.passwordConfirmation, PASSWORD_MISMATCH_RULE);

export function ChangePasswordScreen({
  navigation,
}: AccountScreenProps<'ChangePassword'>): React.JSX.Element {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const { showMessage } = useOverlay();
  const form = useSchemaForm({
    initialValues: { currentPassword: '', newPassword: '', passwordConfirmation: '' },
    schema: passwordFormSchema,
    errorTexts: { credentials_invalid: t('password.currentIsWrong') },
    onSubmit: async ({ currentPassword, newPassword }) => {
      await profile.changePassword({ currentPassword, newPassword });
      showMessage(t('password.changed'));
      navigation.popTo('Home');
    },
  });

  return (
    <ScreenLayout title={t('password.title')}>
      <ScrollContent>
        <ThemedText color="textSecondary">{t('password.explanation')}</ThemedText>
        <FormField
          form={form}
          name="currentPassword"
          label={t('password.current')}
          {...CURRENT_PASSWORD_INPUT_PROPS}
        />
        <FormField
          form={form}
          name="newPassword"
          label={t('password.new')}
          hint={t('credentials.passwordHint', { minimum: MIN_PASSWORD_LENGTH })}
          {...NEW_PASSWORD_INPUT_PROPS}
        />
        <FormField
          form={form}
          name="passwordConfirmation"
          label={t('password.confirmation')}
          {...NEW_PASSWORD_INPUT_PROPS}
        />
        <SubmitButton form={form} label={t('password.submit')} />
      </ScrollContent>
    </ScreenLayout>
  );
}
