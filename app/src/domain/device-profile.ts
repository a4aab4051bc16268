/** What the phone remembers about a drive. */
export interface DeviceProfile {
  deviceCode: string;
  name: string;
  localUrls: string[];
  remoteUrl: string | null;
}
