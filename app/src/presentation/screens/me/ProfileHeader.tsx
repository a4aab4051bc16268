import type { User } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ThemedText } from '../../components/ThemedText';
import { UserAvatar } from '../../components/UserAvatar';
import { SPACE } from '../../constants/theme';
import { useAccount } from '../../providers/AccountProvider';

export function ProfileHeader({ user }: { user: User }): React.JSX.Element {
  const { t } = useTranslation();
  const deviceName = useStore(useAccount().connection.store, state => state.device.name);
  return (
    <View style={styles.header}>
      <UserAvatar username={user.username} size={72} />
      <View style={styles.names}>
        <ThemedText role="heading" variant="headline" align="center">
          {user.username}
        </ThemedText>
        <ThemedText color="textSecondary" align="center">
          {t(`me.role.${user.role}`, { deviceName })}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  names: { alignSelf: 'stretch' },
});
