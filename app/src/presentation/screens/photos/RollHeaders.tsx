import { DAY_MS, type FileItem, type PhotoMonth } from '@homestow/contract';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatLocalDate } from '../../../domain/local-time';
import type { PhotoDay, RollMetrics } from '../../../domain/roll-layout';
import { Icon } from '../../components/Icon';
import { TextButton } from '../../components/TextButton';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACE, TEXT_VARIANTS } from '../../constants/theme';
import { useOverlay } from '../../hooks/useOverlay';
import type { Selection } from '../../hooks/useSelection';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDay, formatMonth } from '../../i18n/format-media';
import { useAccount } from '../../providers/AccountProvider';

/** The longest month name still fits on one line of a 320-point screen. */
const MAX_MONTH_FONT_SCALE = 1.4;

/** The headers have fixed heights, because the roll is laid out before they are measured. */
export function getHeaderHeights(
  fontScale: number,
): Pick<RollMetrics, 'monthHeaderHeight' | 'dayHeaderHeight'> {
  const monthFontScale = Math.min(fontScale, MAX_MONTH_FONT_SCALE);
  const dayTextHeight = Math.ceil(TEXT_VARIANTS.bodyStrong.lineHeight * fontScale);
  return {
    monthHeaderHeight: Math.ceil(TEXT_VARIANTS.title.lineHeight * monthFontScale) + SPACE.lg,
    dayHeaderHeight: Math.max(MIN_TOUCH_SIZE, dayTextHeight + SPACE.md),
  };
}

interface MonthHeaderProps {
  month: PhotoMonth;
  height: number;
}

export function MonthHeader({ month, height }: MonthHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_MONTH_FONT_SCALE };
  return (
    <View style={[styles.monthHeader, { height }]}>
      <ThemedText {...textProps} role="heading" variant="title">
        {formatMonth(month.month)}
      </ThemedText>
      <ThemedText
        {...textProps}
        variant="caption"
        color="textSecondary"
        align="right"
        style={styles.text}
      >
        {t('common.itemCount', { count: month.count })}
      </ThemedText>
    </View>
  );
}

function describeDay(t: TFunction, date: string): string {
  if (date === formatLocalDate(Date.now())) {
    return t('photos.today');
  }
  return date === formatLocalDate(Date.now() - DAY_MS) ? t('photos.yesterday') : formatDay(date);
}

interface DaySelectionProps {
  day: PhotoDay;
  selection: Selection<FileItem>;
}

/** Selects a whole day, including the photos that are not loaded. */
function DayCheckbox({ day, selection }: DaySelectionProps): React.JSX.Element {
  const { t } = useTranslation();
  const { photos } = useAccount();
  const { showError } = useOverlay();
  const { selectedItems, selectItems } = selection;
  const otherDayItems = selectedItems.filter(file => !file.takenAtLocal?.startsWith(day.date));
  const isChecked = selectedItems.length - otherDayItems.length >= day.count;
  const dayLoad = useMutation({ mutationFn: () => photos.listDayPhotos(day), onError: showError });

  // The selection can change while the day loads, so it is read when the photos have arrived.
  const addItems = useEffectEvent((files: FileItem[]) => selectItems([...otherDayItems, ...files]));
  useEffect(() => {
    if (dayLoad.data) {
      addItems(dayLoad.data);
    }
  }, [dayLoad.data]);

  return (
    <Touchable
      role="checkbox"
      aria-label={t('photos.selectDay', { day: describeDay(t, day.date) })}
      aria-checked={isChecked}
      disabled={dayLoad.isPending}
      onPress={() => (isChecked ? selectItems(otherDayItems) : dayLoad.mutate())}
      style={useStyles().checkbox}
    >
      <Icon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        color={isChecked ? 'brand' : 'controlBorder'}
      />
    </Touchable>
  );
}

interface DayHeaderProps extends DaySelectionProps {
  height: number;
  /** Given when the day's photos failed to load. */
  onRetry?(): void;
}

export function DayHeader({ day, selection, height, onRetry }: DayHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.dayHeader, { height }]}>
      {selection.isActive && <DayCheckbox day={day} selection={selection} />}
      <ThemedText
        role="heading"
        variant="bodyStrong"
        color="textSecondary"
        numberOfLines={1}
        style={styles.text}
      >
        {describeDay(t, day.date)}
      </ThemedText>
      {onRetry && <TextButton label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  monthHeader: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.md,
    backgroundColor: colors.background,
  },
  dayHeader: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.md },
  text: { flex: 1 },
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginLeft: -SPACE.md,
    paddingLeft: SPACE.sm,
    justifyContent: 'center',
  },
}));
