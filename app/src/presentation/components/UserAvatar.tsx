import { StyleSheet, View } from 'react-native';
import { RADII, type Tone } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { ThemedText } from './ThemedText';

const AVATAR_TONES: Tone[] = ['brand', 'success', 'warning', 'danger'];

/** A username has the same tone on every screen and phone. */
function selectTone(username: string): Tone {
  const codeSum = [...username].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[codeSum % AVATAR_TONES.length] ?? 'brand';
}

/** `anna_lee` yields `AL`. */
function getInitials(username: string): string {
  const initials = username.split('_').map(word => word.charAt(0));
  return initials.join('').slice(0, 2).toUpperCase();
}

interface UserAvatarProps {
  username: string;
  size?: number;
}

/** Decorative: show the username beside it. */
export function UserAvatar({ username, size = 40 }: UserAvatarProps): React.JSX.Element {
  const backgroundColor = useColors()[selectTone(username)];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <ThemedText
        variant="heading"
        color="onBrand"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
      >
        {getInitials(username)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
