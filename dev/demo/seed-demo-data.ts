import { DAY_MS, GIGABYTE, MINUTE_MS, type FileItem } from '@homestow/contract';
import type { RunningServer } from '../../server/src/server';
import type { Services } from '../../server/src/services';
import { DEMO_FAMILY } from './demo-family';
import { renderDemoPhoto } from './demo-photo';
import { seedCircles } from './seed-circles';
import { seedDocuments } from './seed-documents';
import { seedFile } from './seed-file';
import { seedMedia } from './seed-media';

/** The number of photos on each day, by that day's age in days. */
const PHOTO_COUNTS_BY_AGE = { 1: 5, 4: 2, 19: 7, 47: 3, 130: 4, 365: 3, 730: 2 };

async function seedPhotos(services: Services, userId: string): Promise<FileItem[]> {
  const directory = await services.backup.ensureBackupDirectory(userId, 'Holidays');
  const ages = Object.entries(PHOTO_COUNTS_BY_AGE).flatMap(([age, count]) =>
    Array.from({ length: count }, () => Number(age)),
  );
  return Promise.all(
    ages.map(async (ageDays, index) =>
      seedFile(services, userId, await renderDemoPhoto(index), {
        parentId: directory.id,
        name: `IMG_${2001 + index}.jpg`,
        takenAt: new Date(Date.now() - ageDays * DAY_MS - index * MINUTE_MS).toISOString(),
      }),
    ),
  );
}

async function seedMember(
  { services, deviceCode }: RunningServer,
  username: string,
): Promise<string> {
  const request = { username, password: DEMO_FAMILY.password, quotaBytes: 50 * GIGABYTE };
  return (await services.user.createMember(deviceCode, request)).id;
}

/** Claims the drive for the demo family and fills it. A claimed drive is left as it is. */
export async function seedDemoData(server: RunningServer): Promise<void> {
  const { services } = server;
  if ((await services.device.getIdentity()).claimed) {
    return;
  }
  const { deviceName, ownerUsername: username, password, memberUsernames } = DEMO_FAMILY;
  const owner = await services.device.claimDevice({ deviceName, username, password }, null);
  await Promise.all(memberUsernames.map(memberUsername => seedMember(server, memberUsername)));
  await seedDocuments(services, owner.userId);
  const photos = await seedPhotos(services, owner.userId);
  await seedMedia(services, owner.userId);
  await seedCircles(services, photos);
}
