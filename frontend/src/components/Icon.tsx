import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { StyleProp, TextStyle } from 'react-native';
import { useTheme, type ColorName, type Theme } from '../shared/theme';
import { useMaxFontScale } from './FontScaleLimit';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof Theme['iconSizes'];
  color?: ColorName;
  /** Grows with the line of text that it is in. Defaults to true for the small sizes. */
  isInline?: boolean;
  style?: StyleProp<TextStyle>;
}

/** A decorative glyph: the control or text beside it carries the accessible name. */
export function Icon({
  name,
  size = 'md',
  color = 'text',
  isInline = size === 'xs' || size === 'sm',
  style,
}: IconProps) {
  const { colors, iconSizes } = useTheme();
  const maxFontScale = useMaxFontScale();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={iconSizes[size]}
      color={colors[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={maxFontScale}
      style={style}
    />
  );
}
