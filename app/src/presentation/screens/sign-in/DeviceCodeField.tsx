import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DeviceProfile } from '../../../domain/device-profile';
import type { DiscoveredDevice } from '../../../infrastructure/services/discovery.service';
import { FormField } from '../../components/FormField';
import { NoticeBanner } from '../../components/NoticeBanner';
import { TextButton } from '../../components/TextButton';
import { CODE_INPUT_PROPS } from '../../constants/input-props';
import { SPACE } from '../../constants/theme';
import { useLabelScan } from '../setup/useLabelScan';
import type { SignInForm } from './useSignIn';

interface DeviceCodeFieldProps {
  form: SignInForm;
  lookupQuery: UseQueryResult<DiscoveredDevice>;
  onSelectDevice(device: DeviceProfile): void;
}

/** The device code, the result of its lookup, and the two other ways to choose a drive. */
export function DeviceCodeField({
  form,
  lookupQuery,
  onSelectDevice,
}: DeviceCodeFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scanLabel = useLabelScan(openDevice);
  const { data: device, isFetching, isError } = lookupQuery;

  function openDevice({ identity, profile }: DiscoveredDevice): void {
    if (identity.claimed) {
      onSelectDevice(profile);
    } else {
      navigation.navigate('OwnerSetup', { device: profile });
    }
  }

  return (
    <View style={styles.container}>
      <FormField
        form={form}
        name="deviceCode"
        label={t('signIn.deviceCode')}
        placeholder={t('signIn.deviceCodePlaceholder')}
        hint={
          device
            ? t('signIn.deviceFound', { name: device.identity.name })
            : t(isFetching ? 'signIn.searching' : 'signIn.deviceCodeHint')
        }
        {...CODE_INPUT_PROPS}
      />
      {isError && (
        <NoticeBanner
          tone="danger"
          icon="lan-disconnect"
          title={t('signIn.notFoundTitle')}
          message={t('signIn.notFoundText')}
          action={{ label: t('common.retry'), onPress: lookupQuery.refetch }}
        />
      )}
      {device && !device.identity.claimed && (
        <NoticeBanner
          tone="warning"
          icon="nas"
          title={t('signIn.unclaimed')}
          action={{ label: t('signIn.setUp'), onPress: () => openDevice(device) }}
        />
      )}
      <View style={styles.buttons}>
        <TextButton label={t('discovery.scanLabel')} onPress={scanLabel} />
        <TextButton
          label={t('signIn.findDevice')}
          onPress={() => navigation.navigate('DeviceDiscovery')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs, marginBottom: -SPACE.sm },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -SPACE.sm,
  },
});
