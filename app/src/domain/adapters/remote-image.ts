/** An image that fills its parent and is cached on the phone's disk by `url`. */
export interface RemoteImageProps {
  url: string;
  /** Null: show the cached image, if there is one, and send no request. */
  headers: Record<string, string> | null;
  resizeMode: 'cover' | 'contain';
  onLoad?(): void;
  onError?(): void;
}
