import { useCallback, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Snackbar } from '../components/Snackbar';
import { createOverlayStore } from '../store/overlay.store';
import { OverlayContext } from './OverlayContext';

/**
 * Draws the bottom sheet and the snackbar above all screens. A sheet is a plain view and not a
 * `Modal`, because iOS cannot present a share sheet or a picker while a modal is being dismissed.
 */
export function OverlayProvider({ children }: PropsWithChildren): React.JSX.Element {
  const [store] = useState(createOverlayStore);
  const { sheet, message } = useStore(store);
  const dismissMessage = useCallback(() => store.setState({ message: null }), [store]);

  return (
    <OverlayContext value={store}>
      <View style={styles.screens} aria-hidden={sheet !== null}>
        {children}
      </View>
      {sheet}
      {message && <Snackbar message={message} onDismiss={dismissMessage} />}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
