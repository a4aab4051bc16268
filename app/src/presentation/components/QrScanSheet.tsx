import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import type { CameraFailure } from '../../domain/adapters/qr-scanner';
import { RADII } from '../constants/theme';
import { useOverlay } from '../hooks/useOverlay';
import { createThemedStyles } from '../hooks/useTheme';
import { describeError } from '../i18n/error-text';
import { useViews } from '../providers/AppContext';
import { BottomSheet } from './BottomSheet';
import { ListEmptyState } from './ListEmptyState';
import { NoticeBanner } from './NoticeBanner';
import { ThemedText } from './ThemedText';

interface QrScanSheetProps {
  title: string;
  hint: string;
  /** Resolves with null to close the sheet, or with the text that says why the code is rejected. */
  onScan(text: string): Promise<string | null>;
}

export function QrScanSheet({ title, hint, onScan }: QrScanSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { QrScanner } = useViews();
  const { closeSheet } = useOverlay();
  const styles = useStyles();
  const [cameraFailure, setCameraFailure] = useState<CameraFailure | null>(null);
  const [rejectionText, setRejectionText] = useState<string | null>(null);
  // The scanner reports a code again with every frame.
  const lastScannedText = useRef<string | null>(null);

  async function handleScan(text: string): Promise<void> {
    if (text !== lastScannedText.current) {
      lastScannedText.current = text;
      const result = await onScan(text).catch(error => describeError(t, error));
      setRejectionText(result);
      if (result === null) {
        closeSheet();
      }
    }
  }

  function resetScan(): void {
    lastScannedText.current = null;
    setRejectionText(null);
  }

  if (cameraFailure) {
    const settingsAction = {
      label: t('common.openSettings'),
      onPress: (): Promise<void> => Linking.openSettings(),
    };
    return (
      <BottomSheet title={title}>
        <ListEmptyState
          icon="camera-off-outline"
          title={t(`scanner.${cameraFailure}.title`)}
          message={t(`scanner.${cameraFailure}.message`)}
          action={cameraFailure === 'permission_denied' ? settingsAction : undefined}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={title}>
      <View style={styles.camera}>
        <QrScanner onScan={handleScan} onFailure={setCameraFailure} />
        <View style={styles.viewfinder} />
      </View>
      {rejectionText === null ? (
        <ThemedText color="textSecondary" align="center">
          {hint}
        </ThemedText>
      ) : (
        <NoticeBanner
          tone="danger"
          icon="alert-circle-outline"
          title={rejectionText}
          action={{ label: t('common.retry'), onPress: resetScan }}
        />
      )}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  camera: {
    aspectRatio: 1,
    borderRadius: RADII.lg,
    overflow: 'hidden',
    backgroundColor: colors.media,
  },
  viewfinder: {
    position: 'absolute',
    inset: '15%',
    pointerEvents: 'none',
    borderRadius: RADII.xl,
    borderWidth: 3,
    borderColor: colors.onMedia,
  },
}));
