import { StyleSheet, View } from 'react-native';
import { SPACE, type Tone } from '../constants/theme';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { Icon, type IconName } from './Icon';
import { SurfaceCard } from './SurfaceCard';
import { TextButton, type TextButtonProps } from './TextButton';
import { ThemedText } from './ThemedText';

interface ListEmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ActionButtonProps;
  secondaryAction?: TextButtonProps;
}

export function ListEmptyState({
  icon,
  title,
  message,
  tone = 'brand',
  action,
  secondaryAction,
}: ListEmptyStateProps): React.JSX.Element {
  return (
    <View style={styles.container}>
      <SurfaceCard style={styles.iconCircle}>
        <Icon name={icon} size={44} color={tone} />
      </SurfaceCard>
      <ThemedText role="heading" variant="title" align="center">
        {title}
      </ThemedText>
      <ThemedText color="textSecondary" align="center" style={styles.message}>
        {message}
      </ThemedText>
      {action && <ActionButton {...action} />}
      {secondaryAction && <TextButton {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  iconCircle: {
    width: 88,
    height: 88,
    borderRadius: 44,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.sm,
  },
  message: { marginBottom: SPACE.md },
});
