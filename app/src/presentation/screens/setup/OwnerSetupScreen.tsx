import { claimDeviceSchema, describeRule } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EntryLayout } from '../../components/EntryLayout';
import { FormField } from '../../components/FormField';
import { SubmitButton } from '../../components/SubmitButton';
import { NEW_PASSWORD_INPUT_PROPS, USERNAME_INPUT_PROPS } from '../../constants/input-props';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { EntryScreenProps } from '../../navigation/route-params';
import { useServices } from '../../providers/AppContext';

const ownerSetupSchema = claimDeviceSchema
  .extend({ passwordConfirmation: z.string().normalize('NFC') })
  .refine(values => values.password === values.passwordConfirmation, {
    ...describeRule('mismatch', 'must equal password'),
    path: ['passwordConfirmation'],
  });

export function OwnerSetupScreen({ route }: EntryScreenProps<'OwnerSetup'>): React.JSX.Element {
  const { t } = useTranslation();
  const { session } = useServices();
  const form = useSchemaForm({
    initialValues: {
      deviceName: t('ownerSetup.defaultDeviceName'),
      username: '',
      password: '',
      passwordConfirmation: '',
    },
    schema: ownerSetupSchema,
    onSubmit: ({ deviceName, username, password }) =>
      session.claimDevice(route.params.device, { deviceName, username, password }),
  });

  return (
    <EntryLayout title={t('ownerSetup.title')} subtitle={t('ownerSetup.subtitle')}>
      <FormField form={form} name="deviceName" label={t('ownerSetup.deviceName')} />
      <FormField
        form={form}
        name="username"
        label={t('ownerSetup.username')}
        hint={t('ownerSetup.usernameHint')}
        {...USERNAME_INPUT_PROPS}
      />
      <FormField
        form={form}
        name="password"
        label={t('ownerSetup.password')}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
      <FormField
        form={form}
        name="passwordConfirmation"
        label={t('ownerSetup.passwordConfirmation')}
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
      <SubmitButton form={form} label={t('ownerSetup.submit')} />
    </EntryLayout>
  );
}
