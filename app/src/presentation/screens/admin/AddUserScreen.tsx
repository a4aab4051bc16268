import { createUserSchema } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { quotaTextSchema } from '../../../domain/quota-text';
import { FormField } from '../../components/FormField';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { SubmitButton } from '../../components/SubmitButton';
import { ThemedText } from '../../components/ThemedText';
import { NO_AUTOFILL_INPUT_PROPS } from '../../constants/input-props';
import { useOverlay } from '../../hooks/useOverlay';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { AccountScreenProps } from '../../navigation/route-params';
import { useAccount } from '../../providers/AccountProvider';
import { DeviceLabelSheet } from './DeviceLabelSheet';
import { QuotaField } from './QuotaField';

const userFormSchema = createUserSchema
  .omit({ quotaBytes: true })
  .extend({ quota: quotaTextSchema });

/** Autofill is off, because these credentials do not belong in the owner's password manager. */
export function AddUserScreen({ navigation }: AccountScreenProps<'AddUser'>): React.JSX.Element {
  const { t } = useTranslation();
  const { admin } = useAccount();
  const { openSheet, showMessage } = useOverlay();
  const form = useSchemaForm({
    initialValues: { username: '', password: '', quota: '' },
    schema: userFormSchema,
    onSubmit: async ({ username, password, quota }) => {
      await admin.createUser({ username, password, quotaBytes: quota });
      showMessage(t('users.added', { username }), {
        label: t('users.showLabel'),
        onPress: () => openSheet(<DeviceLabelSheet />),
      });
      navigation.popTo('Admin');
    },
  });

  return (
    <ScreenLayout title={t('users.add')}>
      <ScrollContent>
        <ThemedText color="textSecondary">{t('users.privacyNote')}</ThemedText>
        <FormField
          form={form}
          name="username"
          label={t('credentials.username')}
          hint={t('credentials.usernameHint')}
          {...NO_AUTOFILL_INPUT_PROPS}
        />
        <FormField
          form={form}
          name="password"
          label={t('users.initialPassword')}
          hint={t('users.initialPasswordHint')}
          secureTextEntry
          {...NO_AUTOFILL_INPUT_PROPS}
        />
        <QuotaField form={form} />
        <SubmitButton form={form} label={t('users.add')} />
      </ScrollContent>
    </ScreenLayout>
  );
}
