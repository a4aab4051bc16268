import FastImage from '@d11/react-native-fast-image';
import { StyleSheet } from 'react-native';
import type { RemoteImageProps } from '../../domain/adapters/remote-image';

export function FastImageView({ url, headers, ...props }: RemoteImageProps): React.JSX.Element {
  return (
    <FastImage
      {...props}
      source={
        headers ? { uri: url, headers, cache: 'immutable' } : { uri: url, cache: 'cacheOnly' }
      }
      style={StyleSheet.absoluteFill}
    />
  );
}
