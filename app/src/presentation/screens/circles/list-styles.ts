import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';

/** The spacing of a virtualized list of cards, which has no `gap`. */
export const listStyles = StyleSheet.create({
  content: { padding: SPACE.md, paddingBottom: 0 },
  item: { width: '100%', maxWidth: 568, alignSelf: 'center', marginBottom: SPACE.md },
});
