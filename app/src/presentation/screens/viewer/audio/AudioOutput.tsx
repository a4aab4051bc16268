import { useStore } from 'zustand';
import type { Playback } from '../../../../infrastructure/services/playback/playback';
import { useFileUpdates } from '../../../hooks/useFileUpdates';
import { useAccount } from '../../../providers/AccountProvider';
import { PlaybackView } from '../playback/PlaybackView';

function TrackOutput({ playback }: { playback: Playback }): React.JSX.Element {
  const { audioPlayer } = useAccount();
  useFileUpdates(playback.file.id, audioPlayer);
  return <PlaybackView playback={playback} onEnd={() => audioPlayer.playNextTrack()} />;
}

/** Plays the music queue. It draws nothing, and is mounted outside the screens. */
export function AudioOutput(): React.ReactNode {
  const playback = useStore(useAccount().audioPlayer.store, state => state.playback);
  return playback && <TrackOutput playback={playback} />;
}
