import { StyleSheet, View } from 'react-native';
import { RADII, type Tone } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'brand',
  size = 40,
  isRound,
}: IconTileProps): React.JSX.Element {
  const backgroundColor = useColors()[`${tone}Tint`];
  const borderRadius = isRound ? RADII.pill : RADII.md;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
