import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACE } from '../constants/theme';
import { useBackHandler } from '../hooks/useBackHandler';
import { useOverlay } from '../hooks/useOverlay';
import { createThemedStyles } from '../hooks/useTheme';
import { IconButton } from './IconButton';
import { ScrollContent } from './ScrollContent';
import { ThemedText } from './ThemedText';

/** The frame of every sheet. Show a sheet with `useOverlay().openSheet`. */
export function BottomSheet({
  title,
  children,
}: PropsWithChildren<{ title: string }>): React.JSX.Element {
  const { t } = useTranslation();
  const { closeSheet } = useOverlay();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  useBackHandler(true, closeSheet);

  // A tap beside the keyboard must not discard the text that is being typed.
  const handleScrimPress = (): void => (Keyboard.isVisible() ? Keyboard.dismiss() : closeSheet());

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, { paddingTop: insets.top + SPACE.lg }]}
    >
      <Pressable aria-hidden onPress={handleScrimPress} style={StyleSheet.absoluteFill} />
      <Animated.View
        aria-modal
        role="dialog"
        onAccessibilityEscape={closeSheet}
        entering={FadeInDown.duration(180)}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <ThemedText
            role="heading"
            variant="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={1.8}
            style={styles.title}
          >
            {title}
          </ThemedText>
          <IconButton
            icon="close"
            label={t('common.close')}
            color="textSecondary"
            onPress={closeSheet}
          />
        </View>
        <ScrollContent contentContainerStyle={styles.content}>{children}</ScrollContent>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 600,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    paddingTop: SPACE.sm,
  },
  title: { flex: 1, marginVertical: SPACE.sm },
  content: { paddingTop: SPACE.sm },
}));
