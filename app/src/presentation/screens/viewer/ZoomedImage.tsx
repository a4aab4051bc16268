import { StyleSheet, View } from 'react-native';
import { DeviceImage } from '../../components/DeviceImage';

/**
 * A sharper copy to draw over a zoomed image. Android decodes an image at the layout size of its
 * view, so this view is laid out at twice the size of its parent and scaled down.
 */
export function ZoomedImage({ path }: { path: string }): React.JSX.Element {
  return (
    <View style={styles.frame}>
      <DeviceImage path={path} resizeMode="contain" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: '-50%',
    top: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
});
