import type { ReactNode } from 'react';
import { createStyles } from '../shared/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface HeroCardProps {
  overline: string;
  title: string;
  /** Use `display` for an amount. */
  titleVariant?: 'title' | 'display';
  message?: string;
  badge?: ReactNode;
  detail?: { icon: IconName; text: string };
  onPress?: () => void;
}

/** The dark card that leads a screen. */
export function HeroCard({
  overline,
  title,
  titleVariant = 'title',
  message,
  badge,
  detail,
  onPress,
}: HeroCardProps) {
  const styles = useStyles();
  return (
    <Card variant="hero" onPress={onPress} style={styles.card}>
      <Stack gap="xs">
        <Row justify="space-between" style={styles.overlineRow}>
          <Text variant="label" color="onHeroMuted" style={styles.text}>
            {overline}
          </Text>
          {badge}
        </Row>
        <Text variant={titleVariant} color="onHero">
          {title}
        </Text>
        {message ? (
          <Text variant="label" color="onHeroMuted">
            {message}
          </Text>
        ) : null}
      </Stack>
      {detail && (
        <Row>
          <Icon isInline name={detail.icon} color="onHero" />
          <Text variant="labelStrong" color="onHero" style={styles.text}>
            {detail.text}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.lg, padding: spacing.lg + spacing.xs },
  // A badge that does not fit goes above the overline, which stays next to the title.
  overlineRow: { flexWrap: 'wrap-reverse' },
  text: { flexShrink: 1 },
}));
