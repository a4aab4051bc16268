import type { PhotoMonth } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { FilterChip } from '../../components/FilterChip';
import { ThemedText } from '../../components/ThemedText';
import { SPACE } from '../../constants/theme';
import { useOverlay } from '../../hooks/useOverlay';
import { formatMonthName } from '../../i18n/format-media';

interface MonthSheetProps {
  months: PhotoMonth[];
  onSelect(month: string): void;
}

/** Lists the months that have photos, by year. */
export function MonthSheet({ months, onSelect }: MonthSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { closeSheet } = useOverlay();
  const years = [...new Set(months.map(({ month }) => month.slice(0, 4)))];
  return (
    <BottomSheet title={t('photos.jumpToMonth')}>
      {years.map(year => (
        <View key={year} role="radiogroup" aria-label={year} style={styles.year}>
          <ThemedText role="heading" variant="bodyStrong">
            {year}
          </ThemedText>
          <View style={styles.chips}>
            {months
              .filter(({ month }) => month.startsWith(year))
              .reverse()
              .map(({ month }) => (
                <FilterChip
                  key={month}
                  label={formatMonthName(month)}
                  isSelected={false}
                  onPress={() => {
                    closeSheet();
                    onSelect(month);
                  }}
                />
              ))}
          </View>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  year: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.md },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
