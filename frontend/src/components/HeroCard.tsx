import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../shared/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Logo } from './Logo';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const WATERMARK_SIZE = 150;

interface HeroCardProps {
  overline: string;
  title: string;
  message?: string;
  badge?: ReactNode;
  detail?: { icon: IconName; text: string };
  onPress?: () => void;
}

/** The dark card that leads a screen. */
export function HeroCard({ overline, title, message, badge, detail, onPress }: HeroCardProps) {
  const styles = useStyles();
  return (
    <Card variant="hero" onPress={onPress} style={styles.card}>
      <View style={styles.watermark}>
        <Logo size={WATERMARK_SIZE} color="heroAccent" seedColor="hero" />
      </View>
      <Stack gap="xs">
        <Row wrap justify="space-between">
          <Text variant="label" color="onHeroMuted" style={styles.text}>
            {overline}
          </Text>
          {badge}
        </Row>
        <Text variant="title" color="onHero">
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
  card: {
    minHeight: WATERMARK_SIZE,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg + spacing.xs,
  },
  watermark: { position: 'absolute', right: -spacing.xl, bottom: -spacing.lg },
  text: { flexShrink: 1 },
}));
