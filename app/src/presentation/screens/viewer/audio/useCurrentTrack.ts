import type { FileItem } from '@homestow/contract';
import { useStore } from 'zustand';
import { splitFileName } from '../../../../domain/download-name';
import type { Playback } from '../../../../infrastructure/services/playback/playback';
import { useAccount } from '../../../providers/AccountProvider';

export interface CurrentTrack {
  playback: Playback;
  file: FileItem;
  /** The file's name without its extension. */
  title: string;
  trackNumber: number;
  trackCount: number;
}

/** Returns null while the music player is closed. */
export function useCurrentTrack(): CurrentTrack | null {
  const { playback, tracks, trackIndex } = useStore(useAccount().audioPlayer.store);
  const file = tracks[trackIndex];
  if (!playback || !file) {
    return null;
  }
  const title = splitFileName(file.name).stem;
  return { playback, file, title, trackNumber: trackIndex + 1, trackCount: tracks.length };
}
