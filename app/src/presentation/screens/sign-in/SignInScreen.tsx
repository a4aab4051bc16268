import { passwordSchema, signInSchema } from '@homestow/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { DeviceProfile } from '../../../domain/device-profile';
import { EntryLayout } from '../../components/EntryLayout';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { NoticeBanner } from '../../components/NoticeBanner';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { SubmitButton } from '../../components/SubmitButton';
import { TextButton } from '../../components/TextButton';
import { CURRENT_PASSWORD_INPUT_PROPS, USERNAME_INPUT_PROPS } from '../../constants/input-props';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { EntryScreenProps } from '../../navigation/route-params';
import { useServices } from '../../providers/AppContext';
import { CaptchaField } from './CaptchaField';
import { DeviceCodeField } from './DeviceCodeField';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { useDeviceLookup } from './useDeviceLookup';
import { useSignIn, type SignInForm } from './useSignIn';

// A password that is too short cannot be correct, so it does not use up one of the five attempts.
const signInFormSchema = signInSchema
  .omit({ captchaId: true })
  .extend({ password: passwordSchema });

export function SignInScreen({ navigation, route }: EntryScreenProps<'SignIn'>): React.JSX.Element {
  const { t } = useTranslation();
  const { lastDevice, wasRejected } = useStore(useServices().session.store);
  const [selectedDevice, setSelectedDevice] = useState(route.params?.device ?? lastDevice);

  const form: SignInForm = useSchemaForm({
    initialValues: {
      deviceCode: selectedDevice?.deviceCode ?? '',
      username: '',
      password: '',
      answer: '',
    },
    schema: signInFormSchema,
    onSubmit: values => signIn(values),
  });
  const lookupQuery = useDeviceLookup(selectedDevice ? '' : form.values.deviceCode);
  const foundDevice = lookupQuery.data?.identity.claimed ? lookupQuery.data.profile : null;
  const { captchaQuery, signIn } = useSignIn(selectedDevice ?? foundDevice);

  function selectDevice(device: DeviceProfile | null): void {
    setSelectedDevice(device);
    form.resetForm({ values: { ...form.values, deviceCode: device?.deviceCode ?? '' } });
  }

  return (
    <EntryLayout title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
      {wasRejected && selectedDevice?.deviceCode === lastDevice?.deviceCode && (
        <NoticeBanner
          tone="warning"
          icon="account-lock-outline"
          title={t('signIn.rejectedTitle')}
          message={t('signIn.rejectedText')}
        />
      )}
      {selectedDevice ? (
        <RowGroup>
          <SettingsRow
            icon="nas"
            title={selectedDevice.name}
            subtitle={selectedDevice.deviceCode}
            trailingContent={
              <IconButton
                icon="swap-horizontal"
                color="brand"
                label={t('signIn.changeDevice')}
                onPress={() => selectDevice(null)}
              />
            }
          />
        </RowGroup>
      ) : (
        <DeviceCodeField form={form} lookupQuery={lookupQuery} onSelectDevice={selectDevice} />
      )}
      <FormField
        form={form}
        name="username"
        label={t('credentials.username')}
        {...USERNAME_INPUT_PROPS}
      />
      <FormField
        form={form}
        name="password"
        label={t('credentials.password')}
        {...CURRENT_PASSWORD_INPUT_PROPS}
      />
      <CaptchaField form={form} captchaQuery={captchaQuery} />
      <SubmitButton form={form} label={t('signIn.submit')} />
      <ForgotPasswordButton />
      {!navigation.canGoBack() && (
        <TextButton
          label={t('welcome.setUp')}
          onPress={() => navigation.navigate('DeviceDiscovery')}
        />
      )}
    </EntryLayout>
  );
}
