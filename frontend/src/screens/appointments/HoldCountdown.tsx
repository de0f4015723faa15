import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStyles } from '../../shared/theme';
import { useServerTime } from './useServerTime';

const SECOND_MS = 1_000;
const HOLD_SECONDS = 5 * 60;

function formatSeconds(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function HoldCountdown({ expiresAt }: { expiresAt: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useServerTime(SECOND_MS);
  // The estimate of the server's clock can lag by a second, which would show as 5:01.
  const remainingSeconds = Math.min(
    HOLD_SECONDS,
    Math.floor((Date.parse(expiresAt) - now) / SECOND_MS),
  );
  const isHeld = remainingSeconds > 0;
  const color = isHeld ? 'textMuted' : 'warning';
  return (
    <Row accessible role="timer" justify="center">
      <Icon name={isHeld ? 'timer-sand' : 'timer-sand-empty'} size="sm" color={color} />
      <Text variant="label" color={color} style={styles.text}>
        {isHeld
          ? t('appointments.booking.held', { remaining: formatSeconds(remainingSeconds) })
          : t('appointments.booking.holdEnded')}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(() => ({ text: { flexShrink: 1, fontVariant: ['tabular-nums'] } }));
