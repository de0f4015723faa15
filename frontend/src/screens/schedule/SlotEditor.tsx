import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { getDateKey } from '../../shared/format/dateTime';
import { useClinicQuery } from '../../shared/hooks/clinic';
import type { ScheduleDoctor, ScheduleSlot } from '../../shared/hooks/schedule';
import { ClearSlotsSheet } from './ClearSlotsSheet';
import { PatternSheet } from './PatternSheet';
import { SlotSheet } from './SlotSheet';

export type SlotAction =
  { type: 'menu' | 'pattern' | 'clear' } | { type: 'slot'; slot?: ScheduleSlot };

interface SlotEditorProps {
  action: SlotAction;
  doctor: ScheduleDoctor;
  date: string;
  onChangeAction: (action: SlotAction | null) => void;
  onSelectDate: (date: string) => void;
}

/** The coordinator's menu of slot actions, or the form of the chosen one. */
export function SlotEditor({
  action,
  doctor,
  date,
  onChangeAction,
  onSelectDate,
}: SlotEditorProps) {
  const { t } = useTranslation();
  const clinicQuery = useClinicQuery();
  const clinicTimeZone = clinicQuery.data?.timeZone;
  const onClose = () => onChangeAction(null);

  if (clinicTimeZone && action.type !== 'menu') {
    const today = getDateKey(undefined, clinicTimeZone);
    const initialDate = date < today ? today : date;
    const formProps = { doctor, clinicTimeZone, today, initialDate, onClose };
    if (action.type === 'slot') {
      return <SlotSheet {...formProps} slot={action.slot} onSelectDate={onSelectDate} />;
    }
    const Sheet = action.type === 'pattern' ? PatternSheet : ClearSlotsSheet;
    return <Sheet {...formProps} />;
  }

  return (
    <BottomSheet
      visible
      title={t('schedule.menu.title')}
      subtitle={doctor.fullName}
      onClose={onClose}
    >
      <QueryBoundary query={clinicQuery}>
        {() => (
          <View>
            <ListRow
              icon="calendar-plus"
              title={t('schedule.slot.addTitle')}
              subtitle={t('schedule.menu.slotHint')}
              onPress={() => onChangeAction({ type: 'slot' })}
            />
            <ListRow
              icon="calendar-sync-outline"
              title={t('schedule.pattern.title')}
              subtitle={t('schedule.menu.patternHint')}
              onPress={() => onChangeAction({ type: 'pattern' })}
            />
            <ListRow
              icon="calendar-remove-outline"
              title={t('schedule.clear.title')}
              subtitle={t('schedule.menu.clearHint')}
              onPress={() => onChangeAction({ type: 'clear' })}
            />
          </View>
        )}
      </QueryBoundary>
    </BottomSheet>
  );
}
