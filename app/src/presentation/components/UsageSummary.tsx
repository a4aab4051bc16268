import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { formatBytes } from '../i18n/format';
import { ThemedText } from './ThemedText';

interface UsageSummaryProps extends PropsWithChildren {
  usedBytes: number;
  /** Null is no limit. */
  limitBytes: number | null;
  /** Undefined while it is unknown. */
  freeBytes?: number;
}

/** The used and the free space in words, above the bar that is passed as `children`. */
export function UsageSummary({
  usedBytes,
  limitBytes,
  freeBytes,
  children,
}: UsageSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const used = formatBytes(usedBytes);
  return (
    <View style={styles.summary}>
      <View style={styles.figures}>
        <ThemedText variant="bodyStrong">
          {limitBytes === null
            ? t('usage.used', { used })
            : t('usage.usedOfLimit', { used, limit: formatBytes(limitBytes) })}
        </ThemedText>
        {freeBytes !== undefined && (
          <ThemedText variant="caption" color="textSecondary">
            {t('usage.free', { size: formatBytes(freeBytes) })}
          </ThemedText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
