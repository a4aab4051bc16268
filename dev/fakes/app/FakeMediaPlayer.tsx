import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { MediaPlayerProps } from '../../../app/src/domain/adapters/media-player';

/** Plays nothing. A test reads the props of the `media-player` element and fires its events. */
export function FakeMediaPlayer({ ref, ...props }: MediaPlayerProps): React.JSX.Element {
  useImperativeHandle(ref, () => ({
    seek: props.onProgress,
    resume: () => props.onPlayingChange(true),
  }));
  return <View {...props} testID="media-player" />;
}
