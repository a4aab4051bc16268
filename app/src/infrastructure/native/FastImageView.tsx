import FastImage, { type Source } from '@d11/react-native-fast-image';
import { StyleSheet } from 'react-native';
import type { RemoteImageProps } from '../../domain/adapters/remote-image';

/**
 * With `immutable`, Glide and SDWebImage cache a response whatever its `Cache-Control`. Both key
 * the disk cache by the whole URL, without the headers.
 */
export function FastImageView({
  url,
  headers,
  resizeMode,
  onLoad,
  onError,
}: RemoteImageProps): React.JSX.Element {
  const source: Source = headers
    ? { uri: url, headers, cache: 'immutable' }
    : { uri: url, cache: 'cacheOnly' };
  return (
    <FastImage
      source={source}
      resizeMode={resizeMode}
      // iOS reports a `cacheOnly` miss as the successful load of an image with no pixels.
      onLoad={({ nativeEvent }) => (nativeEvent.width > 0 ? onLoad?.() : onError?.())}
      onError={() => onError?.()}
      style={StyleSheet.absoluteFill}
    />
  );
}
