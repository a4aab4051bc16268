import { View, type ViewProps } from 'react-native';
import { CARD_SHADOW, RADII, SPACE } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

export function SurfaceCard({ style, ...props }: ViewProps): React.JSX.Element {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADII.lg,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
}));
