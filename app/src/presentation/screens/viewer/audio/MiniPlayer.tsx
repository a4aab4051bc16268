import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/IconButton';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { SPACE } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useTheme';
import { formatDuration } from '../../../i18n/format-media';
import { useAccount } from '../../../providers/AccountProvider';
import { PlayButton } from '../playback/PlayButton';
import { TrackArtwork } from './TrackArtwork';
import { useCurrentTrack, type CurrentTrack } from './useCurrentTrack';

function MiniPlayerBar({ playback, file, title }: CurrentTrack): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { audioPlayer } = useAccount();
  const styles = useStyles();
  const { positionSeconds, durationSeconds, failure } = useStore(playback.store);
  const percent = 100 * Math.min(1, positionSeconds / durationSeconds || 0);
  const timeText = t('playback.positionOfDuration', {
    position: formatDuration(positionSeconds),
    duration: formatDuration(durationSeconds),
  });
  return (
    <View style={styles.bar}>
      <View style={styles.progressTrack}>
        <View style={[styles.progress, { width: `${percent}%` }]} />
      </View>
      <SafeAreaView edges={['left', 'right']} style={styles.row}>
        <Touchable
          aria-label={t('playback.nowPlayingTrack', { name: title })}
          onPress={() => navigation.navigate('AudioPlayer')}
          style={styles.track}
        >
          <TrackArtwork file={file} size={40} />
          <View style={styles.text}>
            <ThemedText variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {title}
            </ThemedText>
            <ThemedText
              variant="caption"
              color={failure ? 'danger' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {failure ? t('playback.failed') : timeText}
            </ThemedText>
          </View>
        </Touchable>
        <PlayButton playback={playback} />
        <IconButton
          icon="close"
          label={t('playback.closePlayer')}
          color="textSecondary"
          onPress={() => audioPlayer.close()}
        />
      </SafeAreaView>
    </View>
  );
}

/** The bar above the tabs while music is open. */
export function MiniPlayer(): React.ReactNode {
  const track = useCurrentTrack();
  return track && <MiniPlayerBar {...track} />;
}

const useStyles = createThemedStyles(colors => ({
  bar: { backgroundColor: colors.surface },
  progressTrack: { height: 2, backgroundColor: colors.border },
  progress: { height: '100%', backgroundColor: colors.brand },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.sm },
  track: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1 },
}));
