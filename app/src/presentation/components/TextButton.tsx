import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE, type ColorName } from '../constants/theme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  color = 'brand',
  isDisabled,
}: TextButtonProps): React.JSX.Element {
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <ThemedText variant="bodyStrong" color={color} align="center">
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
  },
});
