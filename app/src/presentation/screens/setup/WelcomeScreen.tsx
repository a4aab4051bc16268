import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ActionButton } from '../../components/ActionButton';
import { BrandLogo } from '../../components/BrandLogo';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingsRow } from '../../components/SettingsRow';
import { ThemedText } from '../../components/ThemedText';
import { SPACE } from '../../constants/theme';
import type { EntryScreenProps } from '../../navigation/route-params';

export function WelcomeScreen({ navigation }: EntryScreenProps<'Welcome'>): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <BrandLogo size={96} />
          <ThemedText role="heading" variant="display">
            {t('common.appName')}
          </ThemedText>
          <ThemedText color="textSecondary" align="center">
            {t('welcome.tagline')}
          </ThemedText>
        </View>
        <RowGroup>
          <SettingsRow
            icon="shield-sync-outline"
            title={t('welcome.backupTitle')}
            subtitle={t('welcome.backupText')}
          />
          <SettingsRow
            icon="account-group-outline"
            tone="success"
            title={t('welcome.privacyTitle')}
            subtitle={t('welcome.privacyText')}
          />
          <SettingsRow
            icon="home-heart"
            tone="warning"
            title={t('welcome.feeTitle')}
            subtitle={t('welcome.feeText')}
          />
        </RowGroup>
      </ScrollContent>
      <View style={styles.buttons}>
        <ActionButton
          label={t('welcome.setUp')}
          onPress={() => navigation.navigate('DeviceDiscovery')}
        />
        <ActionButton
          variant="secondary"
          label={t('signIn.title')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { padding: SPACE.lg, paddingBottom: SPACE.md },
  buttons: {
    width: '100%',
    maxWidth: 600,
    alignSelf: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
    paddingTop: SPACE.sm,
  },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
  },
});
