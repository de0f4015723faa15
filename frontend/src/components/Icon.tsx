import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme, type ColorName, type Theme } from '../shared/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof Theme['iconSizes'];
  color?: ColorName;
}

/** A decorative glyph: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps) {
  const { colors, iconSizes } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={iconSizes[size]} color={colors[color]} />
  );
}
