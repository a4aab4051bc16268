import { Text, type TextProps } from 'react-native';
import { TEXT_VARIANTS, type ColorName } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

interface ThemedTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: ThemedTextProps): React.JSX.Element {
  const colors = useColors();
  return (
    <Text
      {...props}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
