import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';

/** Aligns `SettingsRow`s, which have their own padding, with the title of a `BottomSheet`. */
export function SheetRows({ children }: PropsWithChildren): React.JSX.Element {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACE.md } });
