import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { RADII, SPACE, TEXT_VARIANTS } from '../constants/theme';
import { createThemedStyles, useColors } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';

const MIN_INPUT_HEIGHT = 50;

export interface InputBoxProps extends TextInputProps {
  icon?: IconName;
  trailingButton?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A `TextInput` in an outline that shows whether it is focused or invalid. */
export function InputBox({
  icon,
  trailingButton,
  isInvalid,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): React.JSX.Element {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? colors.brand : colors.controlBorder;
  const borderColor = isInvalid ? colors.danger : validColor;

  // A shadow thickens the outline without moving the text, which a wider border would do.
  return (
    <View
      style={[styles.box, { borderColor }, isFocused && { boxShadow: `0 0 0 1px ${borderColor}` }]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={20} color="textSecondary" />
        </View>
      )}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.brand}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={styles.input}
      />
      {trailingButton}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.md,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  icon: { marginLeft: 12, marginRight: -SPACE.sm },
  input: {
    flex: 1,
    minHeight: MIN_INPUT_HEIGHT,
    maxHeight: 3 * MIN_INPUT_HEIGHT,
    paddingHorizontal: SPACE.md,
    // A multiline input on iOS ignores paddingVertical at its top.
    paddingTop: 12,
    paddingBottom: 12,
    fontSize: TEXT_VARIANTS.heading.fontSize,
    color: colors.text,
  },
}));
