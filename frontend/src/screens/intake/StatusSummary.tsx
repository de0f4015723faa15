import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Tone } from '../../components/tones';

interface StatusSummaryProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** The first row of a card about the state of a questionnaire. */
export function StatusSummary({ icon, tone, title, message }: StatusSummaryProps) {
  return (
    <Row accessible gap="md">
      <IconTile icon={icon} tone={tone} />
      <Stack gap="xxs" fill>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="label" color="textMuted">
          {message}
        </Text>
      </Stack>
    </Row>
  );
}
