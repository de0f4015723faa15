import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { DateTimePickerModal } from '../../components/DateTimePickerModal';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { addDays, formatDate } from '../../shared/format/dateTime';
import type { ScheduleSlot } from '../../shared/hooks/schedule';
import { useToday } from '../../shared/hooks/useToday';
import { createStyles, useTheme } from '../../shared/theme';
import { DayButton } from '../appointments/DayButton';
import { ISO_WEEKDAYS } from '../appointments/presentation';
import { WeekdayLabels } from '../appointments/WeekdayLabels';

interface WeekStripProps {
  weekStart: string;
  selectedDate: string;
  slotsByDate: Map<string, ScheduleSlot[]>;
  onSelect: (date: string) => void;
}

/** Seven days. A day with slots is tinted, and one with bookings also has a dot. */
export function WeekStrip({ weekStart, selectedDate, slotsByDate, onSelect }: WeekStripProps) {
  const { t } = useTranslation();
  const { compactFontScale } = useTheme();
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  const today = useToday();
  const month = `${formatDate(selectedDate, 'month')} ${selectedDate.slice(0, 4)}`;

  function renderDay(date: string) {
    const slots = slotsByDate.get(date) ?? [];
    const count = slots.filter((slot) => slot.state === 'booked').length;
    const label = formatDate(date, 'weekdayLong');
    return (
      <View key={date} style={styles.day}>
        <DayButton
          date={date}
          label={count > 0 ? t('schedule.week.dayWithBookings', { date: label, count }) : label}
          isSelected={date === selectedDate}
          isHighlighted={slots.length > 0}
          onPress={() => onSelect(date)}
        />
        <View style={[styles.dot, count > 0 && styles.visibleDot]} />
      </View>
    );
  }

  return (
    <View style={styles.strip}>
      <Row gap="xxs">
        <Touchable
          aria-label={`${t('schedule.week.goToDate')}, ${month}`}
          onPress={() => setIsPicking(true)}
          style={styles.month}
        >
          <Text variant="bodyStrong" maxFontSizeMultiplier={compactFontScale}>
            {month}
          </Text>
          <Icon name="chevron-down" size="sm" color="textMuted" />
        </Touchable>
        {selectedDate !== today && (
          <Button variant="text" label={t('common.time.today')} onPress={() => onSelect(today)} />
        )}
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('schedule.week.previous')}
          onPress={() => onSelect(addDays(selectedDate, -ISO_WEEKDAYS.length))}
        />
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('schedule.week.next')}
          onPress={() => onSelect(addDays(selectedDate, ISO_WEEKDAYS.length))}
        />
      </Row>
      <View style={styles.week}>
        <WeekdayLabels />
        <View role="radiogroup" aria-label={month} style={styles.days}>
          {ISO_WEEKDAYS.map((weekday) => renderDay(addDays(weekStart, weekday - 1)))}
        </View>
      </View>
      {isPicking && (
        <DateTimePickerModal
          mode="date"
          title={t('schedule.week.goToDate')}
          value={selectedDate}
          onChange={onSelect}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  strip: { marginVertical: -spacing.sm },
  month: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  // Uses the header's padding, so each day is 44 points wide on a 320-point screen.
  week: { marginHorizontal: -(spacing.sm + spacing.xxs) },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
  dot: {
    width: spacing.xs,
    height: spacing.xs,
    marginVertical: spacing.xxs,
    borderRadius: radii.full,
  },
  visibleDot: { backgroundColor: colors.primary },
}));
