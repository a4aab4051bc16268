/** What the phone remembers about a drive. */
export interface DeviceProfile {
  deviceCode: string;
  name: string;
  /** The URL that was verified last comes first. */
  localUrls: string[];
  remoteUrl: string | null;
}

/** Removes duplicate URLs. Returns `profile` itself if `changes` leave it equal. */
export function mergeDeviceProfile(
  profile: DeviceProfile,
  changes: Partial<DeviceProfile>,
): DeviceProfile {
  const localUrls = [...new Set(changes.localUrls ?? profile.localUrls)];
  const mergedProfile = { ...profile, ...changes, localUrls };
  return JSON.stringify(mergedProfile) === JSON.stringify(profile) ? profile : mergedProfile;
}
