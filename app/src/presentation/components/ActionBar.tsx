import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import type { SheetAction } from './ActionSheet';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** A row of up to four actions at the bottom of a screen. */
export function ActionBar({ actions }: { actions: SheetAction[] }): React.JSX.Element {
  const styles = useStyles();
  return (
    <View role="toolbar" style={styles.bar}>
      {actions.map(({ icon, label, onPress, isDestructive, isDisabled }) => (
        <Touchable
          key={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.action}
        >
          <Icon name={icon} color={isDestructive ? 'danger' : 'brand'} />
          <ThemedText
            variant="tiny"
            color={isDestructive ? 'danger' : 'brand'}
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </ThemedText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  action: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
}));
