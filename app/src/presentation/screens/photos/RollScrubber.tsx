import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';
import {
  findSectionIndex,
  getScrubberFraction,
  getScrubberOffset,
  listYearMarks,
  type RollLayout,
} from '../../../domain/roll-layout';
import { Icon } from '../../components/Icon';
import { ThemedText } from '../../components/ThemedText';
import { createSliderProps } from '../../constants/slider-props';
import { RADII, SPACE } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatMonth } from '../../i18n/format-media';
import type { RollScroll } from './useRollScroll';

const HANDLE_SIZE = 48;
const YEAR_MARK_SPACING = 28;
const HIDE_DELAY_MS = 3_000;

interface RollScrubberProps {
  layout: RollLayout;
  scroll: RollScroll;
  viewportHeight: number;
}

/** A handle at the edge of the roll, shown while it scrolls, that jumps to any month. */
export function RollScrubber({
  layout,
  scroll,
  viewportHeight,
}: RollScrubberProps): React.ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const offset = useStore(scroll.offsetStore);
  const [restingOffset, setRestingOffset] = useState(offset);
  const [drag, setDrag] = useState<{ startFraction: number; fraction: number } | null>(null);
  const isDragging = drag !== null;

  useEffect(() => {
    if (!isDragging) {
      const timer = setTimeout(() => setRestingOffset(offset), HIDE_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [offset, isDragging]);

  const maxOffset = layout.height - viewportHeight;
  const monthIndex = findSectionIndex(layout.months, offset);
  const month = layout.months[monthIndex];
  if (!month || maxOffset < viewportHeight || (offset === restingOffset && !isDragging)) {
    return null;
  }

  const trackTop = layout.metrics.monthHeaderHeight;
  const trackHeight = viewportHeight - trackTop - HANDLE_SIZE - SPACE.sm;
  const fraction = drag?.fraction ?? getScrubberFraction(layout, maxOffset, offset);
  const monthText = formatMonth(month.month);

  const dragGesture = Gesture.Pan()
    .withTestId('roll-scrubber')
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationY }) => {
      const startFraction = drag?.startFraction ?? fraction;
      const draggedFraction = clamp(startFraction + translationY / trackHeight, 0, 1);
      setDrag({ startFraction, fraction: draggedFraction });
      scroll.scrubToOffset(getScrubberOffset(layout, maxOffset, draggedFraction));
    })
    .onFinalize(() => setDrag(null));
  const sliderProps = createSliderProps(t('photos.scrubber'), monthText, step =>
    scroll.scrollToOffset((layout.months[monthIndex - step] ?? month).top),
  );

  return (
    <View style={[styles.track, { top: trackTop }]}>
      {isDragging &&
        listYearMarks(layout, maxOffset, YEAR_MARK_SPACING / trackHeight).map(mark => (
          <View key={mark.year} style={[styles.row, { top: mark.fraction * trackHeight }]}>
            <View style={[styles.pill, styles.yearPill]}>
              <ThemedText variant="tiny" maxFontSizeMultiplier={1.3}>
                {mark.year}
              </ThemedText>
            </View>
          </View>
        ))}
      <View style={[styles.row, { top: fraction * trackHeight }]}>
        {isDragging && (
          <View style={[styles.pill, styles.monthPill]}>
            <ThemedText variant="heading" color="onBrand" maxFontSizeMultiplier={1.3}>
              {monthText}
            </ThemedText>
          </View>
        )}
        <GestureDetector gesture={dragGesture}>
          <Animated.View {...sliderProps} entering={FadeIn} style={[styles.pill, styles.handle]}>
            <Icon name="unfold-more-horizontal" color="brand" />
          </Animated.View>
        </GestureDetector>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  row: {
    position: 'absolute',
    right: 0,
    height: HANDLE_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 6px -1px ${colors.mediaScrim}`,
  },
  yearPill: {
    marginRight: HANDLE_SIZE + SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  monthPill: {
    marginRight: SPACE.xxl + SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    backgroundColor: colors.brand,
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
  },
}));
