import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACE } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

export function FilterChip({ label, isSelected, onPress }: FilterChipProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <ThemedText variant="label" color={isSelected ? 'onBrand' : 'textSecondary'}>
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACE.xs },
  pill: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
