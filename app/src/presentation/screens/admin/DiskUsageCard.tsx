import type { Device } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { SurfaceCard } from '../../components/SurfaceCard';
import { ThemedText } from '../../components/ThemedText';
import { UsageSummary } from '../../components/UsageSummary';
import { SPACE } from '../../constants/theme';

export function DiskUsageCard({ device }: { device: Device }): React.JSX.Element {
  const { t } = useTranslation();
  const { name, model, diskUsedBytes, diskTotalBytes, healthProblems } = device;
  return (
    <SurfaceCard>
      <View style={styles.heading}>
        <IconTile icon="nas" size={48} />
        <View style={styles.names}>
          <ThemedText role="heading" variant="title">
            {name}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {model}
          </ThemedText>
        </View>
      </View>
      <UsageSummary
        usedBytes={diskUsedBytes}
        limitBytes={diskTotalBytes}
        freeBytes={diskTotalBytes - diskUsedBytes}
      >
        <ProgressBar
          fraction={diskUsedBytes / diskTotalBytes}
          label={t('admin.diskUsageLabel')}
          tone={healthProblems.includes('low_space') ? 'danger' : 'brand'}
        />
      </UsageSummary>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  names: { flex: 1 },
});
