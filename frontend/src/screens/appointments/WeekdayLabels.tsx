import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStyles, useTheme } from '../../shared/theme';
import { formatWeekday, ISO_WEEKDAYS } from './presentation';

/** The column headings over a row of `DayButton`s, whose own labels name the weekday. */
export function WeekdayLabels() {
  const { compactFontScale } = useTheme();
  const styles = useStyles();
  return (
    <Row aria-hidden style={styles.row}>
      {ISO_WEEKDAYS.map((weekday) => (
        <Stack key={weekday} fill align="center">
          <Text variant="captionStrong" color="textMuted" maxFontSizeMultiplier={compactFontScale}>
            {formatWeekday(weekday)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({ row: { gap: 0, paddingBottom: spacing.xs } }));
