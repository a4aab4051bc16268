import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useEffect, type PropsWithChildren } from 'react';
import { StatusBar, View } from 'react-native';
import { useStore } from 'zustand';
import { BrandLogo } from '../components/BrandLogo';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '../constants/theme';
import { useIsForeground } from '../hooks/useIsForeground';
import { createThemedStyles } from '../hooks/useTheme';
import { AccountProvider } from '../providers/AccountProvider';
import { useServices } from '../providers/AppContext';
import { useIsDarkScheme } from '../providers/ColorSchemeContext';
import { OverlayProvider } from '../providers/OverlayProvider';
import { ViewerProvider } from '../providers/ViewerProvider';
import { AudioOutput } from '../screens/viewer/audio/AudioOutput';
import { NotificationHost } from './NotificationHost';
import { AccountStack } from './stacks/AccountStack';
import { EntryStack } from './stacks/EntryStack';

function createNavigationTheme(baseTheme: Theme, colors: ThemeColors): Theme {
  const { brand, background, surface, text, border, danger } = colors;
  return {
    ...baseTheme,
    colors: { primary: brand, background, card: surface, text, border, notification: danger },
  };
}

const LIGHT_THEME = createNavigationTheme(DefaultTheme, LIGHT_COLORS);
const DARK_THEME = createNavigationTheme(DarkTheme, DARK_COLORS);

function ThemedContainer({ children }: PropsWithChildren): React.JSX.Element {
  const isDark = useIsDarkScheme();
  return (
    <NavigationContainer theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <OverlayProvider>{children}</OverlayProvider>
    </NavigationContainer>
  );
}

export function AppNavigation(): React.JSX.Element {
  const { session } = useServices();
  const { isRestored, account } = useStore(session.store);
  const isForeground = useIsForeground();
  const styles = useStyles();

  // iOS also mounts the screens in a background launch, in which the restoration can fail.
  useEffect(() => {
    void session.restoreSession();
  }, [session, isForeground]);

  if (!isRestored) {
    return (
      <View style={styles.splash}>
        <BrandLogo size={96} />
      </View>
    );
  }
  if (!account) {
    return (
      <ThemedContainer>
        <EntryStack />
      </ThemedContainer>
    );
  }
  return (
    <AccountProvider key={account.accountKey} account={account}>
      <ViewerProvider>
        <ThemedContainer>
          <AccountStack />
          <NotificationHost />
        </ThemedContainer>
      </ViewerProvider>
      <AudioOutput />
    </AccountProvider>
  );
}

const useStyles = createThemedStyles(colors => ({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
