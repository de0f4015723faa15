import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { createStyles } from '../shared/theme';
import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'aria-label' | 'onLayout' | 'testID'> {
  children: ReactNode;
  /** `hero` is the dark wine card; its text uses `onHero` and `onHeroMuted`. */
  variant?: 'surface' | 'hero';
  /** Draws the outline that marks a missing or invalid answer. */
  isInvalid?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ variant = 'surface', isInvalid, onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], isInvalid && styles.invalid, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createStyles(({ borderWidths, colors, radii, shadows, spacing }) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  hero: { backgroundColor: colors.hero, overflow: 'hidden' },
  invalid: { outlineColor: colors.danger, outlineStyle: 'solid', outlineWidth: borderWidths.thick },
}));
