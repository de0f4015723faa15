import { createContext, use, type ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { createStyles } from '../shared/theme';
import { Logo } from './Logo';
import { Touchable } from './Touchable';

const WATERMARK_SIZE = 150;

const IsOnHeroContext = createContext(false);

/** True inside a `hero` card, whose background is the same in both themes. */
export function useIsOnHero(): boolean {
  return use(IsOnHeroContext);
}

interface CardProps extends Pick<ViewProps, 'aria-label' | 'onLayout' | 'testID'> {
  children: ReactNode;
  /** `hero` is the dark wine card with the logo; its text uses `onHero` and `onHeroMuted`. */
  variant?: 'surface' | 'hero';
  /** Draws the outline that marks a missing or invalid answer. */
  isInvalid?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  variant = 'surface',
  isInvalid,
  onPress,
  style,
  children,
  ...props
}: CardProps) {
  const styles = useStyles();
  const cardProps = {
    ...props,
    style: [styles.card, styles[variant], isInvalid && styles.invalid, style],
    children: variant === 'hero' ? <HeroContent>{children}</HeroContent> : children,
  };
  return onPress ? <Touchable onPress={() => onPress()} {...cardProps} /> : <View {...cardProps} />;
}

function HeroContent({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <IsOnHeroContext value>
      <View style={styles.watermark}>
        <Logo size={WATERMARK_SIZE} color="heroAccent" seedColor="hero" />
      </View>
      {children}
    </IsOnHeroContext>
  );
}

const useStyles = createStyles(({ borderWidths, colors, radii, shadows, spacing }) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  hero: {
    minHeight: WATERMARK_SIZE,
    justifyContent: 'center',
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
  watermark: { position: 'absolute', right: -spacing.xl, bottom: -spacing.lg },
  invalid: { outlineColor: colors.danger, outlineStyle: 'solid', outlineWidth: borderWidths.thick },
}));
