import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import Calendar, { type CalendarProps } from 'react-native-calendars/src/calendar';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { formatDate, toZonedMoment } from '../../shared/format/dateTime';
import { createStyles, useTheme } from '../../shared/theme';
import { DayButton } from './DayButton';
import { WeekdayLabels } from './WeekdayLabels';

const MONDAY = 1;

interface SlotCalendarProps {
  /** The dates that have slots, in order. */
  dates: string[];
  selectedDate: string;
  onSelect: (date: string) => void;
  /** Called after `onSelect` for a day, but not for an arrow. */
  onDayPress: () => void;
}

function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

/** The month of `selectedDate`. The arrows select the nearest date with slots in another month. */
export function SlotCalendar({ dates, selectedDate, onSelect, onDayPress }: SlotCalendarProps) {
  const { t } = useTranslation();
  const { colors, compactFontScale } = useTheme();
  // On a narrow screen, seven 44-point days need the page's margins too.
  const isNarrow = useIsNarrowScreen();
  const styles = useStyles();
  const month = getMonth(selectedDate);
  const previousDate = dates.findLast((date) => getMonth(date) < month);
  const nextDate = dates.find((date) => getMonth(date) > month);
  const markedDates = Object.fromEntries(
    dates.map((date) => [date, { marked: true, selected: date === selectedDate }]),
  );

  return (
    <Card style={[styles.card, isNarrow && styles.wideCard]}>
      <Row gap="xxs" style={styles.header}>
        <Stack fill>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={compactFontScale}>
            {formatDate(selectedDate, 'monthYear')}
          </Text>
        </Stack>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('appointments.booking.previousMonth')}
          disabled={!previousDate}
          onPress={() => previousDate && onSelect(previousDate)}
        />
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('appointments.booking.nextMonth')}
          disabled={!nextDate}
          onPress={() => nextDate && onSelect(nextDate)}
        />
      </Row>
      <Calendar
        initialDate={selectedDate}
        firstDay={MONDAY}
        hideExtraDays
        markedDates={markedDates}
        customHeader={WeekdayLabels}
        dayComponent={CalendarDay}
        onDayPress={({ dateString }) => {
          onSelect(dateString);
          onDayPress();
        }}
        style={styles.calendar}
        theme={{ calendarBackground: colors.transparent, weekVerticalMargin: 0 }}
      />
    </Card>
  );
}

/** Nothing can be booked before tomorrow, so the rows of earlier weeks are left out. */
function isInPastWeek(date: string): boolean {
  return toZonedMoment(date).isBefore(toZonedMoment(Date.now()).add(1, 'day'), 'isoWeek');
}

type CalendarDayProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

function CalendarDay({ date, marking, onPress }: CalendarDayProps) {
  const { t } = useTranslation();
  if (!date || isInPastWeek(date.dateString)) return null;
  const hasSlots = Boolean(marking?.marked);
  return (
    <DayButton
      date={date.dateString}
      label={t(`appointments.booking.${hasSlots ? 'dayAvailable' : 'dayUnavailable'}`, {
        date: formatDate(date.dateString, 'weekdayLong'),
      })}
      isSelected={Boolean(marking?.selected)}
      isHighlighted={hasSlots}
      disabled={!hasSlots}
      onPress={() => onPress?.(date)}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  wideCard: { marginHorizontal: -spacing.md, paddingHorizontal: 0 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  header: { paddingLeft: spacing.md },
}));
