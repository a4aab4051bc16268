import { Image, StyleSheet } from 'react-native';
import type { RemoteImageProps } from '../../../app/src/domain/adapters/remote-image';

export function FakeRemoteImage({ url, headers, ...props }: RemoteImageProps): React.JSX.Element {
  return (
    <Image
      {...props}
      testID="remote-image"
      source={{ uri: url, headers: headers ?? undefined }}
      style={StyleSheet.absoluteFill}
    />
  );
}
