import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { FormChipGroup, FormDateField, FormTimeField } from '../../components/FormFields';
import { Row, Stack } from '../../components/Stack';
import { showToast } from '../../components/Toast';
import { useIsLargeText } from '../../components/useIsLargeText';
import { addDays } from '../../shared/format/dateTime';
import { useCreatePatternMutation } from '../../shared/hooks/schedule';
import { formatWeekday, getModeOptions, ISO_WEEKDAYS } from '../appointments/presentation';
import { getIsoWeekday, patternSchema } from './schemas';
import {
  getDurationOptions,
  SLOT_DEFAULTS,
  SlotFormSheet,
  type SlotFormProps,
} from './SlotFormSheet';

const DEFAULT_WEEK_COUNT = 12;

export function PatternSheet(props: SlotFormProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const mutation = useCreatePatternMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(patternSchema),
    defaultValues: {
      ...SLOT_DEFAULTS,
      endTime: '12:00',
      weekdays: [getIsoWeekday(props.initialDate)],
      startDate: props.initialDate,
      endDate: addDays(props.initialDate, DEFAULT_WEEK_COUNT * ISO_WEEKDAYS.length - 1),
    },
  });

  const submit = handleSubmit((pattern) =>
    mutation.mutate(
      { ...pattern, doctorId: props.doctor.id },
      {
        onSuccess: ({ createdCount }) => {
          showToast(t('schedule.pattern.saved', { count: createdCount }));
          props.onClose();
        },
      },
    ),
  );

  return (
    <SlotFormSheet
      {...props}
      title={t('schedule.pattern.title')}
      submitLabel={t('schedule.pattern.save')}
      isDirty={formState.isDirty}
      mutation={mutation}
      onSubmit={submit}
    >
      <Controller
        control={control}
        name="weekdays"
        render={({ field, fieldState }) => (
          <WeekdayField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Row wrap gap="md" align="flex-start">
        {(['startTime', 'endTime'] as const).map((name) => (
          <Stack key={name} fill={!isLargeText} style={isLargeText && styles.stacked}>
            <FormTimeField control={control} name={name} label={t(`schedule.fields.${name}`)} />
          </Stack>
        ))}
      </Row>
      {(['startDate', 'endDate'] as const).map((name) => (
        <FormDateField
          key={name}
          control={control}
          name={name}
          label={t(`schedule.fields.${name}`)}
          minimumDate={props.today}
        />
      ))}
      <FormChipGroup
        fill
        control={control}
        name="durationMinutes"
        label={t('schedule.fields.duration')}
        options={getDurationOptions()}
      />
      <FormChipGroup
        fill
        control={control}
        name="mode"
        label={t('appointments.modes.label')}
        options={getModeOptions()}
      />
    </SlotFormSheet>
  );
}

interface WeekdayFieldProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
  error: string | undefined;
}

function WeekdayField({ value, onChange, error }: WeekdayFieldProps) {
  const { t } = useTranslation();

  function toggleWeekday(weekday: number) {
    onChange(
      value.includes(weekday) ? value.filter((day) => day !== weekday) : [...value, weekday],
    );
  }

  return (
    <Field label={t('schedule.fields.weekdays')} error={error}>
      <Row wrap>
        {ISO_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            label={formatWeekday(weekday)}
            selected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ stacked: { width: '100%' } });
