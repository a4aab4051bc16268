import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { SurfaceCard } from './SurfaceCard';
import { ThemedText } from './ThemedText';

/** A card of `SettingsRow`s or `SwitchRow`s, with a hairline between them. */
export function RowGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): React.JSX.Element {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <ThemedText role="heading" variant="label" color="textSecondary" style={styles.title}>
          {title}
        </ThemedText>
      )}
      <SurfaceCard style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.separator}>{row}</View>
        ))}
      </SurfaceCard>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { gap: SPACE.sm },
  title: { paddingHorizontal: SPACE.xs },
  card: { gap: 0, padding: 0 },
  separator: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
}));
