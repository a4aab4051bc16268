import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SPACE } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { content: 'onBrand', background: 'brand', border: 'brand' },
  secondary: { content: 'brand', background: 'surface', border: 'border' },
  danger: { content: 'onBrand', background: 'danger', border: 'danger' },
} as const;

export interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
}: ActionButtonProps): React.JSX.Element {
  const colors = useColors();
  const { content, background, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background], borderColor: colors[border] }]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <ThemedText variant="bodyStrong" color={content} align="center" style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.md,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
