import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACE } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { BrandLogo } from './BrandLogo';
import { IconButton } from './IconButton';
import { ScrollContent } from './ScrollContent';
import { ThemedText } from './ThemedText';

interface EntryLayoutProps extends PropsWithChildren {
  title: string;
  subtitle: string;
}

/** The one-column frame of the screens before sign-in: logo, title, content. */
export function EntryLayout({ title, subtitle, children }: EntryLayoutProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <ScrollContent contentContainerStyle={styles.content}>
          {navigation.canGoBack() && (
            <View style={styles.backButton}>
              <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
            </View>
          )}
          <View style={styles.heading}>
            <BrandLogo size={64} />
            <ThemedText role="heading" variant="headline" align="center">
              {title}
            </ThemedText>
            <ThemedText color="textSecondary" align="center">
              {subtitle}
            </ThemedText>
          </View>
          {children}
        </ScrollContent>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { padding: SPACE.lg },
  backButton: { position: 'absolute', top: SPACE.sm, left: SPACE.sm, zIndex: 1 },
  heading: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
}));
