import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { SelectField } from '../../components/SelectField';
import { formatDate, getDateKey, toZonedMoment } from '../../shared/format/dateTime';
import {
  useScheduleDoctorsQuery,
  useScheduleQuery,
  type ScheduleSlot,
} from '../../shared/hooks/schedule';
import { useToday } from '../../shared/hooks/useToday';
import { useSession } from '../../shared/stores/session';
import { createStyles } from '../../shared/theme';
import { groupSlotsByDate } from '../appointments/rules';
import { AgendaRow } from './AgendaRow';
import { SlotEditor, type SlotAction } from './SlotEditor';
import { WeekStrip } from './WeekStrip';

export function ScheduleScreen() {
  const { userId, role } = useSession();
  const today = useToday();
  const [chosenDate, setDate] = useState<string>();
  const date = chosenDate ?? today;
  if (role === 'doctor') return <Agenda doctorId={userId} date={date} onSelectDate={setDate} />;
  return <CoordinatorSchedule date={date} onSelectDate={setDate} />;
}

interface DateSelection {
  date: string;
  onSelectDate: (date: string) => void;
}

function CoordinatorSchedule({ date, onSelectDate }: DateSelection) {
  const { t } = useTranslation();
  const query = useScheduleDoctorsQuery();
  const [doctorId, setDoctorId] = useState<string>();
  const [action, setAction] = useState<SlotAction | null>(null);
  const doctors = query.data?.items ?? [];
  const doctor = doctors.find(({ id }) => id === doctorId) ?? doctors[0];

  if (!doctor) {
    return (
      <Screen header={<ScreenHeader title={t('schedule.title')} />} onRefresh={query.refetch}>
        <QueryBoundary query={query}>
          {() => (
            <EmptyState
              illustration="people"
              title={t('schedule.noDoctorsTitle')}
              message={t('schedule.noDoctorsMessage')}
            />
          )}
        </QueryBoundary>
      </Screen>
    );
  }

  return (
    <>
      <Agenda
        doctorId={doctor.id}
        date={date}
        onSelectDate={onSelectDate}
        onSlotAction={setAction}
        doctorField={
          <SelectField
            isLabelHidden
            label={t('schedule.doctor')}
            options={doctors.map(({ id, fullName }) => ({ value: id, label: fullName }))}
            value={doctor.id}
            onChange={setDoctorId}
          />
        }
      />
      {action && (
        <SlotEditor
          action={action}
          doctor={doctor}
          date={date}
          onChangeAction={setAction}
          onSelectDate={onSelectDate}
        />
      )}
    </>
  );
}

interface AgendaProps extends DateSelection {
  doctorId: string;
  doctorField?: ReactNode;
  /** Enables the controls that change slots. */
  onSlotAction?: (action: SlotAction) => void;
}

function Agenda({ doctorId, date, onSelectDate, doctorField, onSlotAction }: AgendaProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const weekStart = getDateKey(toZonedMoment(date).startOf('isoWeek').valueOf());
  const query = useScheduleQuery(doctorId, weekStart);
  const slotsByDate = groupSlotsByDate(query.data?.slots ?? []);
  const slots = slotsByDate.get(date) ?? [];
  const canAddSlot = onSlotAction && date >= today;

  function getSummary(daySlots: ScheduleSlot[]): string {
    const bookedCount = daySlots.filter((slot) => slot.state === 'booked').length;
    return t('schedule.agenda.summary', { bookedCount, freeCount: daySlots.length - bookedCount });
  }

  function getEmptyMessage(): string {
    if (date < today) return t('schedule.agenda.emptyMessage.past');
    return t(`schedule.agenda.emptyMessage.${onSlotAction ? 'coordinator' : 'doctor'}`);
  }

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title={t('schedule.title')}
          trailing={
            onSlotAction && (
              <IconButton
                variant="secondary"
                icon="plus"
                label={t('schedule.menu.title')}
                onPress={() => onSlotAction({ type: 'menu' })}
              />
            )
          }
        >
          <WeekStrip
            weekStart={weekStart}
            selectedDate={date}
            slotsByDate={slotsByDate}
            onSelect={onSelectDate}
          />
        </ScreenHeader>
      }
    >
      {/* Without this, a week that cannot load would leave no way to choose another doctor. */}
      {!query.data && doctorField && <View style={styles.doctorField}>{doctorField}</View>}
      <QueryBoundary query={query}>
        {() => (
          <CardList
            key={date}
            items={slots}
            keyExtractor={(slot) => slot.id}
            renderItem={(slot) => (
              <AgendaRow
                slot={slot}
                onEdit={onSlotAction && (() => onSlotAction({ type: 'slot', slot }))}
              />
            )}
            onRefresh={query.refetch}
            header={
              <>
                {doctorField}
                {slots.length > 0 && (
                  <SectionHeading
                    title={formatDate(date, 'weekdayLong')}
                    subtitle={getSummary(slots)}
                  />
                )}
              </>
            }
            empty={
              <EmptyState
                illustration="calendar"
                title={t('schedule.agenda.emptyTitle', { date: formatDate(date, 'weekdayLong') })}
                message={getEmptyMessage()}
                action={
                  canAddSlot
                    ? {
                        label: t('schedule.slot.addTitle'),
                        requiresConnection: true,
                        onPress: () => onSlotAction({ type: 'slot' }),
                      }
                    : undefined
                }
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  doctorField: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
