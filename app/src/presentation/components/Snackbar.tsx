import { SECOND_MS } from '@homestow/contract';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACE } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import type { SnackbarMessage } from '../store/overlay.store';
import { FontScaleLimit } from './FontScaleLimit';
import { TextButton } from './TextButton';
import { ThemedText } from './ThemedText';

const DURATION_MS = 4 * SECOND_MS;
const DURATION_WITH_ACTION_MS = 8 * SECOND_MS;
const TAB_BAR_CLEARANCE = 72;

interface SnackbarProps {
  message: SnackbarMessage;
  onDismiss(): void;
}

export function Snackbar({ message, onDismiss }: SnackbarProps): React.JSX.Element {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE;
  const { text, action } = message;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(onDismiss, message.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, onDismiss]);

  return (
    <FontScaleLimit>
      <View style={[styles.snackbar, { bottom }]}>
        <ThemedText color="surface" style={styles.text}>
          {text}
        </ThemedText>
        {action && (
          <TextButton
            label={action.label}
            color="brandTint"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </FontScaleLimit>
  );
}

const useStyles = createThemedStyles(colors => ({
  snackbar: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderRadius: RADII.md,
    backgroundColor: colors.text,
  },
  text: { flex: 1, paddingVertical: 14 },
}));
