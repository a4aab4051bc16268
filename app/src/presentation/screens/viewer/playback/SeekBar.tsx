import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Playback } from '../../../../infrastructure/services/playback/playback';
import { ThemedText } from '../../../components/ThemedText';
import { createSliderProps } from '../../../constants/slider-props';
import { MIN_TOUCH_SIZE, RADII } from '../../../constants/theme';
import { useColors } from '../../../hooks/useTheme';
import { formatDuration } from '../../../i18n/format-media';

const ACCESSIBILITY_STEP_SECONDS = 10;
const THUMB_SIZE = 14;

interface SeekBarProps {
  playback: Playback;
  isOnMedia?: boolean;
}

export function SeekBar({ playback, isOnMedia }: SeekBarProps): React.JSX.Element {
  const { t } = useTranslation();
  const backgroundColor = useColors()[isOnMedia ? 'onMedia' : 'brand'];
  const { positionSeconds, durationSeconds } = useStore(playback.store);
  const [trackWidth, setTrackWidth] = useState(1);
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null);

  const convertToSeconds = (x: number): number => clamp(x / trackWidth, 0, 1) * durationSeconds;
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-2, 2])
    .onUpdate(({ x }) => setDraggedSeconds(convertToSeconds(x)))
    .onEnd(({ x }) => playback.seek(convertToSeconds(x)))
    .onFinalize(() => setDraggedSeconds(null));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => playback.seek(convertToSeconds(x)));

  const shownSeconds = draggedSeconds ?? positionSeconds;
  const percent = 100 * Math.min(1, shownSeconds / durationSeconds || 0);
  const position = formatDuration(shownSeconds);
  const duration = formatDuration(durationSeconds);
  const timeProps = {
    'aria-hidden': true,
    variant: 'caption',
    color: isOnMedia ? 'onMedia' : 'textSecondary',
    maxFontSizeMultiplier: 1.3,
    style: styles.time,
  } as const;

  return (
    <View style={styles.row}>
      <ThemedText {...timeProps}>{position}</ThemedText>
      <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
        <View
          {...createSliderProps(
            t('playback.position'),
            t('playback.positionOfDuration', { position, duration }),
            step => playback.seek(positionSeconds + step * ACCESSIBILITY_STEP_SECONDS),
          )}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          style={styles.slider}
        >
          <View style={[styles.track, styles.remainder, { backgroundColor }]} />
          <View style={[styles.track, { width: `${percent}%`, backgroundColor }]} />
          <View style={[styles.thumb, { left: `${percent}%`, backgroundColor }]} />
        </View>
      </GestureDetector>
      <ThemedText {...timeProps}>{duration}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: THUMB_SIZE },
  time: { fontVariant: ['tabular-nums'] },
  slider: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { position: 'absolute', height: 4, borderRadius: RADII.pill },
  remainder: { width: '100%', opacity: 0.3 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADII.pill,
  },
});
