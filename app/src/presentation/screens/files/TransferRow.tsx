import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ThemedText } from '../../components/ThemedText';
import { SPACE, type Tone } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

interface TransferRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  buttons: ReactNode;
}

/** An upload or a download. `children` is its progress or its status. */
export function TransferRow(props: PropsWithChildren<TransferRowProps>): React.JSX.Element {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconTile icon={props.icon} tone={props.tone} />
      <View style={styles.text}>
        <ThemedText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {props.title}
        </ThemedText>
        {props.children}
      </View>
      {props.buttons}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    paddingVertical: 12,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, paddingLeft: 12, paddingRight: SPACE.sm },
}));
