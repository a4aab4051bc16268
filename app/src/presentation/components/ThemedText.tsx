import { useContext } from 'react';
import { Text, type TextProps } from 'react-native';
import { TEXT_VARIANTS, type ColorName } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { MaxFontScaleContext } from './FontScaleLimit';

type TextVariant = keyof typeof TEXT_VARIANTS;

/** Large variants grow less than body text, so that a word still fits a 320-point screen. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.7,
  headline: 1.5,
  display: 1.4,
};

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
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
  const maxFontScale = useContext(MaxFontScaleContext) ?? MAX_FONT_SCALES[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
