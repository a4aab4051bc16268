import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles } from '../hooks/useTheme';
import { AccountBanners } from './AccountBanners';
import { ConnectionBanner } from './ConnectionBanner';
import { FontScaleLimit } from './FontScaleLimit';
import type { IconButtonProps } from './IconButton';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenLayoutProps extends PropsWithChildren<ScreenHeaderProps> {
  /** A tab has no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  /** The screen's own full-width banners. */
  banners?: ReactNode;
}

/** The frame of a signed-in screen: header, connection banner, safe areas, keyboard avoidance. */
export function ScreenLayout({
  isTab,
  banners,
  leadingAction,
  children,
  ...headerProps
}: ScreenLayoutProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const backAction: IconButtonProps = {
    icon: 'arrow-left',
    label: t('common.back'),
    onPress: navigation.goBack,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView
        edges={isTab ? ['left', 'right'] : ['left', 'right', 'bottom']}
        style={styles.screen}
      >
        <ScreenHeader
          {...headerProps}
          leadingAction={leadingAction ?? (isTab ? undefined : backAction)}
        />
        <ScrollView
          alwaysBounceVertical={false}
          scrollsToTop={false}
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          style={styles.banners}
        >
          <FontScaleLimit>
            <ConnectionBanner />
            {banners}
            {isTab && <AccountBanners />}
          </FontScaleLimit>
        </ScrollView>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // Banners that exceed `maxHeight` scroll, so that they leave room for the content.
  banners: { flexGrow: 0, flexShrink: 0, maxHeight: '25%' },
}));
