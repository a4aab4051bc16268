import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { SPACE } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

interface ProgressNoticeProps {
  title: string;
  message?: string;
}

/** Names a slow operation of the drive while it runs. */
export function ProgressNotice({ title, message }: ProgressNoticeProps): React.JSX.Element {
  return (
    <View accessible aria-busy aria-live="polite" style={styles.notice}>
      <ActivityIndicator size="large" color={useColors().brand} style={styles.spinner} />
      <ThemedText variant="heading" align="center">
        {title}
      </ThemedText>
      {message !== undefined && (
        <ThemedText color="textSecondary" align="center">
          {message}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xs, padding: SPACE.lg },
  spinner: { marginBottom: SPACE.md },
});
