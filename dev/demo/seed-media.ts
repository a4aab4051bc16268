import { DAY_MS, HOUR_MS } from '@homestow/contract';
import type { Services } from '../../server/src/services';
import { renderDemoMusic } from './demo-music';
import { renderDemoVideo } from './demo-video';
import { seedFile } from './seed-file';

/** Stores a piece of music and, where ffmpeg is installed, a video. */
export async function seedMedia(services: Services, userId: string): Promise<void> {
  await seedFile(services, userId, renderDemoMusic(), { parentId: null, name: 'Music box.wav' });
  const video = await renderDemoVideo();
  if (video) {
    const takenAt = new Date(Date.now() - DAY_MS - HOUR_MS).toISOString();
    await seedFile(services, userId, video, { parentId: null, name: 'Valley.mp4', takenAt });
  }
}
