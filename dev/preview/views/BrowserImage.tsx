import { useEffect, useEffectEvent, useState } from 'react';
import type { RemoteImageProps } from '../../../app/src/domain/adapters/remote-image';
import { FILL_STYLE } from './fill-style';
import { loadObjectUrl } from './load-object-url';

/** An <img> cannot send headers, so the image is fetched into an object URL. */
export function BrowserImage({
  url,
  headers,
  resizeMode,
  onLoad,
  onError,
}: RemoteImageProps): React.ReactNode {
  const [objectUrl, setObjectUrl] = useState<string | null>(null);
  const loadImage = useEffectEvent(async (signal: AbortSignal) => {
    const { images } = window.fakePhone.imageCache;
    const loadedUrl = await loadObjectUrl(images, url, headers && { url, headers }).catch(
      () => null,
    );
    if (signal.aborted) {
      return;
    }
    if (loadedUrl) {
      setObjectUrl(loadedUrl);
    } else {
      onError?.();
    }
  });

  useEffect(() => {
    const abortController = new AbortController();
    void loadImage(abortController.signal);
    return () => abortController.abort();
  }, [url, headers?.Authorization]);

  const style = { ...FILL_STYLE, objectFit: resizeMode };
  return (
    objectUrl && <img src={objectUrl} alt="" draggable={false} onLoad={onLoad} style={style} />
  );
}
