import type { FileItem } from '@homestow/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Playback } from '../../../../infrastructure/services/playback/playback';
import { useAccount } from '../../../providers/AccountProvider';

/** Plays `file` if it is a video. Music pauses for it, and it pauses under another screen. */
export function useVideoPlayback(file: FileItem): Playback | null {
  const { apiClient, connection, audioPlayer } = useAccount();
  const [playback, setPlayback] = useState<Playback | null>(null);
  const videoId = file.category === 'video' ? file.id : null;

  const startPlayback = useEffectEvent(() => {
    const newPlayback = new Playback(file, apiClient, connection);
    audioPlayer.store.getState().playback?.pause();
    newPlayback.sourceSelector.start();
    setPlayback(newPlayback);
    return () => {
      newPlayback.sourceSelector.stop();
      setPlayback(null);
    };
  });
  useEffect(() => (videoId ? startPlayback() : undefined), [videoId]);
  useFocusEffect(useCallback(() => () => playback?.pause(), [playback]));

  return playback?.file.id === videoId ? playback : null;
}
