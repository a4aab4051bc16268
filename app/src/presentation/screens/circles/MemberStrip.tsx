import type { Circle } from '@homestow/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FontScaleLimit } from '../../components/FontScaleLimit';
import { TextButton } from '../../components/TextButton';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { UserAvatar } from '../../components/UserAvatar';
import { MIN_TOUCH_SIZE, RADII, SPACE } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

const MAX_AVATAR_COUNT = 4;

export function MemberStrip({ circle }: { circle: Circle }): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { id: circleId, members } = circle;
  const memberCountText = t('circles.memberCount', { count: members.length });
  return (
    <View style={styles.strip}>
      <FontScaleLimit>
        <Touchable
          aria-label={memberCountText}
          onPress={() => navigation.navigate('CircleMembers', { circleId })}
          style={styles.members}
        >
          {members.slice(0, MAX_AVATAR_COUNT).map(({ id, username }) => (
            <View key={id} style={styles.avatar}>
              <UserAvatar username={username} size={30} />
            </View>
          ))}
          <ThemedText variant="label" color="textSecondary" style={styles.count}>
            {memberCountText}
          </ThemedText>
        </Touchable>
        <TextButton
          label={t('circleInvitation.title')}
          onPress={() => navigation.navigate('CircleInvitation', { circleId })}
        />
      </FontScaleLimit>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  members: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  avatar: {
    marginRight: -6,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  count: { flex: 1, marginLeft: SPACE.md },
}));
