import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ActionButton, type ActionButtonProps } from '../../components/ActionButton';
import { FontScaleLimit } from '../../components/FontScaleLimit';
import { RADII, SPACE } from '../../constants/theme';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useOverlay } from '../../hooks/useOverlay';
import { createThemedStyles } from '../../hooks/useTheme';
import { useAccount } from '../../providers/AccountProvider';
import { useOverlayStore } from '../../providers/OverlayContext';

const SNACKBAR_CLEARANCE = 2 * SPACE.xxl;

/** Returns the button that picks files and uploads them into `parentId`. */
export function useUploadAction(parentId: string | null): ActionButtonProps {
  const { t } = useTranslation();
  const { uploads } = useAccount();
  const { showError } = useOverlay();
  return {
    icon: 'upload',
    label: t('uploads.upload'),
    isDisabled: useIsReadOnly(),
    onPress: () => uploads.pickAndUpload(parentId).catch(showError),
  };
}

/** Floats over the end of the list, and above the snackbar while one shows. */
export function UploadButton({ parentId }: { parentId: string | null }): React.JSX.Element {
  const styles = useStyles();
  const hasSnackbar = useStore(useOverlayStore(), state => state.message !== null);
  return (
    <View style={[styles.frame, { bottom: hasSnackbar ? SNACKBAR_CLEARANCE : SPACE.md }]}>
      <FontScaleLimit>
        <ActionButton {...useUploadAction(parentId)} />
      </FontScaleLimit>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    position: 'absolute',
    right: SPACE.md,
    borderRadius: RADII.md,
    backgroundColor: colors.surface,
    boxShadow: '0 4px 12px rgba(15, 23, 42, 0.25)',
  },
}));
