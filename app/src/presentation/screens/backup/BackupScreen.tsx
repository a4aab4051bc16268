import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { ThemedText } from '../../components/ThemedText';
import { SPACE } from '../../constants/theme';
import { BackupOptions } from './BackupOptions';
import { BackupStatusCard } from './BackupStatusCard';
import { BackupWarnings } from './BackupWarnings';
import { ExcludedItemRows } from './ExcludedItemRows';
import { useBackupScreenEffects } from './useBackupScreenEffects';

export function BackupScreen(): React.JSX.Element {
  const { t } = useTranslation();
  useBackupScreenEffects();

  return (
    <ScreenLayout isTab title={t('tabs.Backup')}>
      <ScrollContent>
        <BackupStatusCard />
        <BackupWarnings />
        <ExcludedItemRows />
        <BackupOptions />
        <View style={styles.limits}>
          <ThemedText role="heading" variant="label" color="textSecondary">
            {t('backup.limits.title')}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {t('backup.limits.originals')}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {t(Platform.OS === 'android' ? 'backup.limits.android' : 'backup.limits.ios')}
          </ThemedText>
        </View>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  limits: { gap: SPACE.sm, paddingHorizontal: SPACE.xs, paddingBottom: SPACE.sm },
});
