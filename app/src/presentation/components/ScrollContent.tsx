import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACE } from '../constants/theme';

/** A scrolling column of cards or fields. */
export function ScrollContent({
  contentContainerStyle,
  ...props
}: ScrollViewProps): React.JSX.Element {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 600,
    alignSelf: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
  },
});
