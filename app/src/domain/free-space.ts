import type { Device, User } from '@homestow/contract';

type QuotaUsage = Pick<User, 'usedBytes' | 'quotaBytes'>;

const QUOTA_WARNING_FRACTION = 0.9;

/** The lower of what the quota and the disk have left; undefined while neither is known. */
export function getFreeBytes(
  { usedBytes, quotaBytes }: QuotaUsage,
  device?: Pick<Device, 'diskTotalBytes' | 'diskUsedBytes'>,
): number | undefined {
  const freeBytes = Math.min(
    (quotaBytes ?? Infinity) - usedBytes,
    device ? device.diskTotalBytes - device.diskUsedBytes : Infinity,
  );
  return freeBytes === Infinity ? undefined : Math.max(0, freeBytes);
}

export function isQuotaNearlyUsed({ usedBytes, quotaBytes }: QuotaUsage): boolean {
  return quotaBytes !== null && usedBytes >= quotaBytes * QUOTA_WARNING_FRACTION;
}
