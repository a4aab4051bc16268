import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SPACE } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton, type IconButtonProps } from './IconButton';
import { ThemedText } from './ThemedText';

export interface ScreenHeaderProps {
  title: string;
  leadingAction?: IconButtonProps;
  trailingActions?: IconButtonProps[];
}

export function ScreenHeader({
  title,
  leadingAction,
  trailingActions = [],
}: ScreenHeaderProps): React.JSX.Element {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACE.xs;
  // Equal sides keep the title centered.
  const width = Math.max(1, trailingActions.length) * MIN_TOUCH_SIZE;
  return (
    <View style={[styles.header, { paddingTop }]}>
      <View style={[styles.side, { width }]}>
        {leadingAction && <IconButton {...leadingAction} />}
      </View>
      <FontScaleLimit>
        <ThemedText
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={1}

          style={styles.title}
        >
          {title}
        </ThemedText>
      </FontScaleLimit>
      <View style={[styles.side, { width }]}>
        {trailingActions.map(action => (
          <IconButton key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    paddingBottom: SPACE.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  side: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row' },
  title: { flex: 1 },
}));
