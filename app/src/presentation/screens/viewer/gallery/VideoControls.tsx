import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Playback } from '../../../../infrastructure/services/playback/playback';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { Icon } from '../../../components/Icon';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACE } from '../../../constants/theme';
import { useConnectionStatus } from '../../../hooks/useConnection';
import { useOverlay } from '../../../hooks/useOverlay';
import { PlayButton } from '../playback/PlayButton';
import { SeekBar } from '../playback/SeekBar';

/** Offers the original or the rendition, through the relay and only where both can be played. */
function QualitySwitch({ playback }: { playback: Playback }): React.ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const isRemote = useConnectionStatus() === 'remote';
  const { source, remoteQuality, transcodeStatus, isOriginalUndecodable } = useStore(
    playback.store,
  );
  if (!isRemote || !source || transcodeStatus === 'unavailable' || isOriginalUndecodable) {
    return null;
  }
  const actions = (['transcoded', 'original'] as const).map((quality): SheetAction => ({
    icon: quality === 'original' ? 'high-definition-box' : 'speedometer',
    label: t(`playback.qualityOptions.${quality}`),
    isSelected: quality === remoteQuality,
    onPress: () => playback.sourceSelector.selectRemoteQuality(quality),
  }));
  const qualityText = t(`playback.qualities.${source.quality}`);
  const isRenditionPending = remoteQuality === 'transcoded' && transcodeStatus === 'pending';
  return (
    <View style={styles.row}>
      <ThemedText variant="caption" color="onMedia" style={styles.status}>
        {isRenditionPending && t('playback.renditionPending')}
      </ThemedText>
      <Touchable
        aria-label={t('playback.qualityLabel', { quality: qualityText })}
        onPress={() => openSheet(<ActionSheet title={t('playback.quality')} actions={actions} />)}
        style={styles.qualityButton}
      >
        <Icon name="tune-variant" size={18} color="onMedia" />
        <ThemedText variant="label" color="onMedia">
          {qualityText}
        </ThemedText>
      </Touchable>
    </View>
  );
}

export function VideoControls({ playback }: { playback: Playback }): React.JSX.Element {
  return (
    <View style={styles.controls}>
      <QualitySwitch playback={playback} />
      <View style={styles.row}>
        <PlayButton playback={playback} color="onMedia" />
        <SeekBar playback={playback} isOnMedia />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingLeft: SPACE.xs, paddingRight: SPACE.md, paddingTop: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  status: { flex: 1, paddingLeft: SPACE.md - SPACE.xs },
  qualityButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.md,
  },
});
