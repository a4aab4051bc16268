import { View } from 'react-native';
import { RADII, SPACE } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { ThemedText } from './ThemedText';

const MAX_BADGE_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** For the corner of an icon, which does not grow with the text size. */
  isSmall?: boolean;
}

export function CountBadge({ count, isSmall }: CountBadgeProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isSmall && styles.smallBadge]}>
      <ThemedText variant={isSmall ? 'tiny' : 'label'} color="onBrand" allowFontScaling={!isSmall}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.danger,
  },
  smallBadge: { minWidth: 18, paddingHorizontal: SPACE.xs, paddingVertical: 2 },
}));
