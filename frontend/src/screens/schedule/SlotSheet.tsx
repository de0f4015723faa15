import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FormChipGroup, FormDateField, FormTimeField } from '../../components/FormFields';
import { showToast } from '../../components/Toast';
import { formatDateTime, getDateKey, toZonedMoment } from '../../shared/format/dateTime';
import {
  useDeleteSlotMutation,
  useSaveSlotMutation,
  type ScheduleSlot,
} from '../../shared/hooks/schedule';
import { getModeOptions } from '../appointments/presentation';
import { getDurationMinutes } from '../appointments/rules';
import { slotSchema } from './schemas';
import {
  getDurationOptions,
  SLOT_DEFAULTS,
  SlotFormSheet,
  type SlotFormProps,
} from './SlotFormSheet';

interface SlotSheetProps extends SlotFormProps {
  /** The slot to edit. */
  slot: ScheduleSlot | undefined;
  onSelectDate: (date: string) => void;
}

function getFormValues(slot: ScheduleSlot, clinicTimeZone: string) {
  return {
    date: getDateKey(slot.start, clinicTimeZone),
    startTime: toZonedMoment(slot.start, clinicTimeZone).format('HH:mm'),
    durationMinutes: String(getDurationMinutes(slot)),
    mode: slot.mode,
  };
}

export function SlotSheet({ slot, onSelectDate, ...props }: SlotSheetProps) {
  const { t } = useTranslation();
  const mutation = useSaveSlotMutation(props.doctor.id, slot?.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(slotSchema),
    defaultValues: slot
      ? getFormValues(slot, props.clinicTimeZone)
      : { ...SLOT_DEFAULTS, date: props.initialDate },
  });

  const submit = handleSubmit((details) =>
    mutation.mutate(details, {
      onSuccess: ({ start }) => {
        showToast(t('schedule.slot.saved'));
        onSelectDate(getDateKey(start));
        props.onClose();
      },
    }),
  );

  return (
    <SlotFormSheet
      {...props}
      title={t(slot ? 'schedule.slot.editTitle' : 'schedule.slot.addTitle')}
      submitLabel={t('schedule.slot.save')}
      isDirty={formState.isDirty}
      mutation={mutation}
      onSubmit={submit}
    >
      <FormDateField
        control={control}
        name="date"
        label={t('schedule.fields.date')}
        minimumDate={props.today}
      />
      <FormTimeField control={control} name="startTime" label={t('schedule.fields.startTime')} />
      <FormChipGroup
        fill
        control={control}
        name="durationMinutes"
        label={t('schedule.fields.duration')}
        options={getDurationOptions(slot && getDurationMinutes(slot))}
      />
      <FormChipGroup
        fill
        control={control}
        name="mode"
        label={t('appointments.modes.label')}
        options={getModeOptions()}
      />
      {slot && <RemoveSlotButton slot={slot} onRemoved={props.onClose} />}
    </SlotFormSheet>
  );
}

function RemoveSlotButton({ slot, onRemoved }: { slot: ScheduleSlot; onRemoved: () => void }) {
  const { t } = useTranslation();
  const mutation = useDeleteSlotMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function removeSlot() {
    mutation.mutate(slot.id, {
      onSuccess: () => {
        showToast(t('schedule.slot.removed'));
        onRemoved();
      },
    });
  }

  return (
    <>
      <Button
        variant="text"
        icon="trash-can-outline"
        label={t('schedule.slot.remove')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={t('schedule.slot.removeTitle')}
        message={t('schedule.slot.removeMessage', { time: formatDateTime(slot.start) })}
        confirmLabel={t('schedule.slot.remove')}
        mutation={mutation}
        onConfirm={removeSlot}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
