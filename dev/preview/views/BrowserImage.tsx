import { useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { RemoteImageProps } from '../../../app/src/domain/adapters/remote-image';

/** Takes the place of the phone's disk cache. */
const objectUrlCache = new Map<string, string>();

/** An <img> cannot send headers, so the image is fetched into an object URL. */
async function loadObjectUrl(url: string, headers: RemoteImageProps['headers']): Promise<string> {
  const cachedUrl = objectUrlCache.get(url);
  if (cachedUrl) {
    return cachedUrl;
  }
  const response = headers && (await fetch(url, { headers }));
  if (!response?.ok) {
    throw new Error(`${url} is not cached and cannot be fetched`);
  }
  const objectUrl = URL.createObjectURL(await response.blob());
  objectUrlCache.set(url, objectUrl);
  return objectUrl;
}

export function BrowserImage({
  url,
  headers,
  resizeMode,
  onLoad,
  onError,
}: RemoteImageProps): React.ReactNode {
  const [objectUrls, setObjectUrls] = useState<Record<string, string>>({});
  const loadImage = useEffectEvent(async (imageUrl: string) => {
    try {
      const objectUrl = await loadObjectUrl(imageUrl, headers);
      setObjectUrls(previousUrls => ({ ...previousUrls, [imageUrl]: objectUrl }));
      onLoad?.();
    } catch {
      onError?.();
    }
  });

  useEffect(() => {
    void loadImage(url);
  }, [url]);

  const uri = objectUrls[url];
  return uri && <Image source={{ uri }} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />;
}
