export interface PhoneInfo {
  /** For example "iPhone 15". */
  model: string;
  appVersion: string;
}
