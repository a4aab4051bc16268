import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

/** Keeps a screen's main control below its list. */
export function FooterBar({ children }: PropsWithChildren): React.JSX.Element {
  return <View style={useStyles().bar}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
