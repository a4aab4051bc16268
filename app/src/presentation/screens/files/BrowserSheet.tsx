import type { FileAncestor } from '@homestow/contract';
import { useCallback, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { FooterBar } from '../../components/FooterBar';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useOverlay } from '../../hooks/useOverlay';
import { createThemedStyles } from '../../hooks/useTheme';
import { OverlayProvider } from '../../providers/OverlayProvider';
import { Breadcrumb } from './Breadcrumb';

interface BrowserSheetProps {
  title: string;
  path: FileAncestor[];
  onNavigate(path: FileAncestor[]): void;
  filters?: React.ReactNode;
  /** A sheet that one of these buttons opens appears above this sheet, instead of replacing it. */
  buttons: React.ReactNode;
}

/** The frame of a full-screen sheet in which the user walks through directories. */
export function BrowserSheet({
  title,
  path,
  onNavigate,
  filters,
  buttons,
  children,
}: PropsWithChildren<BrowserSheetProps>): React.JSX.Element {
  const { t } = useTranslation();
  const { closeSheet } = useOverlay();
  const styles = useStyles();
  const goBack = useCallback(
    () => (path.length > 0 ? onNavigate(path.slice(0, -1)) : closeSheet()),
    [path, onNavigate, closeSheet],
  );
  useBackHandler(true, goBack);

  return (
    <Animated.View
      aria-modal
      role="dialog"
      onAccessibilityEscape={goBack}
      entering={FadeInDown.duration(180)}
      style={StyleSheet.absoluteFill}
    >
      <OverlayProvider>
        <ScreenLayout
          title={title}
          leadingAction={{ icon: 'close', label: t('common.cancel'), onPress: closeSheet }}
        >
          {filters}
          <View>
            <Breadcrumb path={path} onNavigate={onNavigate} />
          </View>
          <View style={styles.list}>{children}</View>
          <FooterBar>{buttons}</FooterBar>
        </ScreenLayout>
      </OverlayProvider>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { flex: 1, backgroundColor: colors.surface },
}));
