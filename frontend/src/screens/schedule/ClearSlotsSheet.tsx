import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../components/FormFields';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import type { Schemas } from '../../shared/api/types';
import { useClearSlotsMutation } from '../../shared/hooks/schedule';
import { dateRangeSchema } from './schemas';
import { SlotFormSheet, type SlotFormProps } from './SlotFormSheet';

export function ClearSlotsSheet(props: SlotFormProps) {
  const { t } = useTranslation();
  const mutation = useClearSlotsMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(dateRangeSchema),
    defaultValues: { startDate: props.initialDate, endDate: props.initialDate },
  });

  function reportResult({ removedCount, bookedCount }: Schemas['SlotClearResponse']) {
    const removed = t('schedule.clear.removed', { count: removedCount });
    const booked = t('schedule.clear.booked', { count: bookedCount });
    showToast(bookedCount > 0 ? `${removed} ${booked}` : removed);
    props.onClose();
  }

  const submit = handleSubmit((range) =>
    mutation.mutate({ ...range, doctorId: props.doctor.id }, { onSuccess: reportResult }),
  );

  return (
    <SlotFormSheet
      {...props}
      destructive
      title={t('schedule.clear.title')}
      submitLabel={t('schedule.clear.save')}
      isDirty={formState.isDirty}
      mutation={mutation}
      onSubmit={submit}
    >
      <Text color="textMuted">{t('schedule.clear.message')}</Text>
      {(['startDate', 'endDate'] as const).map((name) => (
        <FormDateField
          key={name}
          control={control}
          name={name}
          label={t(`schedule.fields.${name}`)}
          minimumDate={props.today}
        />
      ))}
    </SlotFormSheet>
  );
}
