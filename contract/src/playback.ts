import { z } from 'zod';

export const playbackQualitySchema = z.enum(['original', 'transcoded']);
export type PlaybackQuality = z.output<typeof playbackQualitySchema>;

export const createPlaybackUrlSchema = z.object({
  quality: playbackQualitySchema.default('original'),
});

/**
 * The state of a video's 720p rendition. `unavailable`: none is expected, because it was not
 * requested, the original is already suitable, or the drive cannot transcode the file.
 */
export type TranscodeStatus = 'ready' | 'pending' | 'unavailable';

export interface PlaybackUrl {
  /** A path that needs no header and is valid on either address of the drive. */
  url: string;
  /** What `url` serves: `original` for as long as a requested rendition does not exist. */
  quality: PlaybackQuality;
  /** While this is `pending`, repeat the request to learn when the rendition is ready. */
  transcodeStatus: TranscodeStatus;
  expiresAt: string;
}
