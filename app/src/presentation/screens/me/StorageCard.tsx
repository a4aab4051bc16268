import type { Device, StorageUsage, UsageCategory } from '@homestow/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { getFreeBytes, isQuotaNearlyUsed } from '../../../domain/free-space';
import { NoticeBanner } from '../../components/NoticeBanner';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { SurfaceCard } from '../../components/SurfaceCard';
import { ThemedText } from '../../components/ThemedText';
import { UsageSummary } from '../../components/UsageSummary';
import { RADII, SPACE, type ColorName } from '../../constants/theme';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { formatBytes } from '../../i18n/format';

const CATEGORY_COLORS: Record<UsageCategory, ColorName> = {
  photo: 'brand',
  video: 'accent',
  music: 'danger',
  document: 'success',
  other: 'controlBorder',
  trash: 'text',
};

/** Fits the longest entry, so that all entries wrap into the same number of columns. */
const LEGEND_ITEM_WIDTH = 155;

interface StorageCardProps {
  usageQuery: UseQueryResult<StorageUsage>;
  device?: Device;
}

export function StorageCard({ usageQuery, device }: StorageCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const legendItemStyle = [
    styles.legendItem,
    { width: LEGEND_ITEM_WIDTH * useWindowDimensions().fontScale },
  ];
  const usage = usageQuery.data;
  if (!usage) {
    return <QueryPlaceholder query={usageQuery} />;
  }
  const { usedBytes, quotaBytes } = usage;
  const freeBytes = getFreeBytes(usage, device);
  const segments = usage.categories.map(({ category, usedBytes: sizeBytes }) => ({
    name: t(`usage.categories.${category}`),
    size: formatBytes(sizeBytes),
    backgroundColor: colors[CATEGORY_COLORS[category]],
    width: `${Math.round((100 * sizeBytes) / (usedBytes + (freeBytes ?? 0)))}%` as const,
  }));

  return (
    <SurfaceCard>
      <UsageSummary usedBytes={usedBytes} limitBytes={quotaBytes} freeBytes={freeBytes}>
        <View aria-hidden style={styles.track}>
          {segments.map(({ name, width, backgroundColor }) => (
            <View key={name} style={[styles.segment, { width, backgroundColor }]} />
          ))}
        </View>
      </UsageSummary>
      {segments.length > 0 && (
        <View style={styles.legend}>
          {segments.map(({ name, size, backgroundColor }) => (
            <View key={name} accessible aria-label={`${name}, ${size}`} style={legendItemStyle}>
              <View style={[styles.swatch, { backgroundColor }]} />
              <ThemedText variant="label">{name}</ThemedText>
              <ThemedText variant="caption" color="textSecondary">
                {size}
              </ThemedText>
            </View>
          ))}
        </View>
      )}
      {isQuotaNearlyUsed(usage) && (
        <NoticeBanner
          tone="warning"
          icon="alert-outline"
          title={t('usage.nearlyFullTitle')}
          message={t('usage.nearlyFullText')}
        />
      )}
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 12,
    flexDirection: 'row',
    gap: 1,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  segment: { minWidth: SPACE.xs, flexShrink: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  legendItem: {
    minWidth: '50%',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  swatch: { width: 10, height: 10, borderRadius: RADII.pill },
}));
