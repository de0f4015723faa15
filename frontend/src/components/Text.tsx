import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type ColorName, type TextVariant } from '../shared/theme';
import { useMaxFontScale } from './FontScaleLimit';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors, typography, variantFontScales } = useTheme();
  const maxFontScale = useMaxFontScale();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, variantFontScales[variant] ?? maxFontScale)}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
