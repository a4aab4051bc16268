import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/IconButton';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScrollContent } from '../../../components/ScrollContent';
import { ThemedText } from '../../../components/ThemedText';
import { RADII, SPACE } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useTheme';
import { useAccount } from '../../../providers/AccountProvider';
import { PlaybackFailure } from '../playback/PlaybackFailure';
import { PlayButton } from '../playback/PlayButton';
import { SeekBar } from '../playback/SeekBar';
import { useCloseWhenEmpty } from '../useCloseWhenEmpty';
import { useMoreAction } from '../useViewerActions';
import { ViewerToolbar } from '../ViewerToolbar';
import { TrackArtwork } from './TrackArtwork';
import { useCurrentTrack, type CurrentTrack } from './useCurrentTrack';

function TrackControls({
  playback,
  file,
  title,
  trackNumber,
  trackCount,
}: CurrentTrack): React.JSX.Element {
  const { t } = useTranslation();
  const { audioPlayer } = useAccount();
  const { width, height } = useSafeAreaFrame();
  const styles = useStyles();
  return (
    <>
      <View style={styles.artwork}>
        <TrackArtwork file={file} size={Math.min(width - 2 * SPACE.xl, 0.3 * height)} />
      </View>
      <View>
        <ThemedText role="heading" variant="headline" align="center" numberOfLines={3}>
          {title}
        </ThemedText>
        {trackCount > 1 && (
          <ThemedText color="textSecondary" align="center">
            {t('playback.trackCounter', { trackNumber, trackCount })}
          </ThemedText>
        )}
      </View>
      <View style={styles.row}>
        <SeekBar playback={playback} />
      </View>
      <View style={styles.row}>
        <IconButton
          icon="skip-previous"
          label={t('playback.previousTrack')}
          size={60}
          onPress={() => audioPlayer.playPreviousTrack()}
        />
        <View style={styles.playCircle}>
          <PlayButton playback={playback} color="onBrand" size={72} />
        </View>
        <IconButton
          icon="skip-next"
          label={t('playback.nextTrack')}
          size={60}
          isDisabled={trackNumber === trackCount}
          onPress={() => audioPlayer.playNextTrack()}
        />
      </View>
    </>
  );
}

function TrackScreen(track: CurrentTrack): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const { playback, file } = track;
  const failure = useStore(playback.store, state => state.failure);
  return (
    <ScreenLayout title={t('playback.nowPlaying')} trailingActions={[useMoreAction(file)]}>
      <ScrollContent contentContainerStyle={styles.content}>
        {failure ? (
          <PlaybackFailure playback={playback} failure={failure} />
        ) : (
          <TrackControls {...track} />
        )}
      </ScrollContent>
      <ViewerToolbar file={file} />
    </ScreenLayout>
  );
}

export function AudioPlayerScreen(): React.ReactNode {
  const track = useCurrentTrack();
  useCloseWhenEmpty(track === null);
  return track && <TrackScreen {...track} />;
}

const useStyles = createThemedStyles(colors => ({
  content: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
  artwork: { alignItems: 'center', paddingBottom: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.lg },
  playCircle: { borderRadius: RADII.pill, backgroundColor: colors.brand },
}));
