import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps } from 'react';
import type { ColorName } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Icons are decorative; the control that contains one has the label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): React.JSX.Element {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
