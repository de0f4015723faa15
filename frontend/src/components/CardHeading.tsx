import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import type { Tone } from './tones';
import { useIsLargeText } from './useIsLargeText';

interface CardHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  /** Follows the subtitle. */
  badge?: ReactNode;
  /** A figure or a chevron at the end of the row. */
  trailing?: ReactNode;
}

/** The first row of a card. With large text, the icon gives its width to the words. */
export function CardHeading({ icon, tone, title, subtitle, badge, trailing }: CardHeadingProps) {
  return (
    <Row gap="md">
      {!useIsLargeText() && <IconTile icon={icon} tone={tone} />}
      <Stack fill gap="xxs">
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="label" color="textMuted" style={styles.subtitle}>
            {subtitle}
          </Text>
          {badge}
        </Row>
      </Stack>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ subtitle: { flexShrink: 1 } });
