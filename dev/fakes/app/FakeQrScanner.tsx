import { StyleSheet, TextInput } from 'react-native';
import type { QrScannerProps } from '../../../app/src/domain/adapters/qr-scanner';

/** Takes the content of a QR code as typed or pasted text. */
export function FakeQrScanner({ onScan }: QrScannerProps): React.JSX.Element {
  return (
    <TextInput
      aria-label="QR code content"
      placeholder="Paste the code, press Enter"
      placeholderTextColor="silver"
      onSubmitEditing={event => onScan(event.nativeEvent.text)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { flex: 1, color: 'white', textAlign: 'center' } });
