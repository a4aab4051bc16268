import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { SPACE } from '../../../constants/theme';

/** A card in the middle of a page, which makes themed content legible on the black backdrop. */
export function GalleryNotice({ children }: PropsWithChildren): React.JSX.Element {
  return (
    <View style={styles.frame}>
      <SurfaceCard style={styles.card}>
        <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
      </SurfaceCard>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: 400, maxHeight: '65%', padding: 0, overflow: 'hidden' },
});
