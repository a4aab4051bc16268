import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles } from '../hooks/useTheme';
import { useIsDarkScheme } from '../providers/ColorSchemeContext';
import { ListEmptyState } from './ListEmptyState';
import { ScrollContent } from './ScrollContent';

export function CrashFallback({ onRestart }: { onRestart(): void }): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDark = useIsDarkScheme();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ScrollContent>
        <ListEmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.restart'), onPress: onRestart }}
        />
      </ScrollContent>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
