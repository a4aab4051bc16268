import { claimDeviceSchema, MIN_PASSWORD_LENGTH } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import {
  PASSWORD_CONFIRMATION_FIELD,
  PASSWORD_MISMATCH_RULE,
} from '../../../domain/password-confirmation';
import { EntryLayout } from '../../components/EntryLayout';
import { FormField } from '../../components/FormField';
import { SubmitButton } from '../../components/SubmitButton';
import { NEW_PASSWORD_INPUT_PROPS, USERNAME_INPUT_PROPS } from '../../constants/input-props';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { EntryScreenProps } from '../../navigation/route-params';
import { useServices } from '../../providers/AppContext';

const ownerSetupSchema = claimDeviceSchema
  .extend(PASSWORD_CONFIRMATION_FIELD)
  .refine(values => values.password === values.passwordConfirmation, PASSWORD_MISMATCH_RULE);

export function OwnerSetupScreen({ route }: EntryScreenProps<'OwnerSetup'>): React.JSX.Element {
  const { t } = useTranslation();
  const { signIn } = useServices();
  const form = useSchemaForm({
    initialValues: {
      deviceName: t('ownerSetup.defaultDeviceName'),
      username: '',
      password: '',
      passwordConfirmation: '',
    },
    schema: ownerSetupSchema,
    onSubmit: ({ deviceName, username, password }) =>
      signIn.claimDevice(route.params.device, { deviceName, username, password }),
  });

  return (
    <EntryLayout title={t('ownerSetup.title')} subtitle={t('ownerSetup.subtitle')}>
      <FormField form={form} name="deviceName" label={t('ownerSetup.deviceName')} />
      <FormField
        form={form}
        name="username"
        label={t('credentials.username')}
        hint={t('credentials.usernameHint')}
        {...USERNAME_INPUT_PROPS}
      />
      <FormField
        form={form}
        name="password"
        label={t('credentials.password')}
        hint={t('credentials.passwordHint', { minimum: MIN_PASSWORD_LENGTH })}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
      <FormField
        form={form}
        name="passwordConfirmation"
        label={t('ownerSetup.passwordConfirmation')}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
      <SubmitButton form={form} label={t('ownerSetup.submit')} />
    </EntryLayout>
  );
}
