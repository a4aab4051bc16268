/** The memory and disk caches behind `RemoteImage`. */
export interface ImageCache {
  /** On Android this does nothing while the app has no activity, as in a background task. */
  clearImages(): Promise<void>;
}
