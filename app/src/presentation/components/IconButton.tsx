import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, type ColorName } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
  /** The width and height of the button. */
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  size = MIN_TOUCH_SIZE,
}: IconButtonProps): React.JSX.Element {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size }]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
