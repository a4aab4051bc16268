import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { LIGHT_COLORS, RADII, SPACE } from '../constants/theme';
import { ThemedText } from './ThemedText';

const QR_CODE_SIZE = 200;

interface QrCodeCardProps {
  /** The text that the QR code encodes. */
  value: string;
  /** Read by screen readers. */
  label: string;
  /** The code to type instead of scanning, shown below. */
  code: string;
}

/** Dark on light in both color schemes, because many scanners cannot read an inverted code. */
export function QrCodeCard({ value, label, code }: QrCodeCardProps): React.JSX.Element {
  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={label} style={styles.quietZone}>
        <QRCode
          value={value}
          size={QR_CODE_SIZE}
          color={LIGHT_COLORS.text}
          backgroundColor={LIGHT_COLORS.surface}
        />
      </View>
      <ThemedText selectable variant="title" align="center" style={styles.code}>
        {code}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACE.md },
  quietZone: {
    padding: SPACE.lg,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: LIGHT_COLORS.border,
    backgroundColor: LIGHT_COLORS.surface,
  },
  code: { letterSpacing: 1 },
});
