import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import type { SheetAction } from './ActionSheet';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ActionBarProps {
  actions: SheetAction[];
  /** Light content without a background, for a bar over a photo. */
  isOnMedia?: boolean;
}

/** A row of up to five actions at the bottom of a screen. */
export function ActionBar({ actions, isOnMedia }: ActionBarProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <View role="toolbar" style={[styles.bar, !isOnMedia && styles.surface]}>
      {actions.map(({ icon, label, onPress, isDestructive, isDisabled }) => {
        const tone = isDestructive ? 'danger' : 'brand';
        const color = isOnMedia ? 'onMedia' : tone;
        return (
          <Touchable
            key={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={styles.action}
          >
            <Icon name={icon} color={color} />
            <ThemedText
              variant="tiny"
              color={color}
              align="center"
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { flexDirection: 'row' },
  surface: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  action: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  // The actions have equal widths until large text makes a label exceed `minWidth`.
  label: { minWidth: 56 },
}));
