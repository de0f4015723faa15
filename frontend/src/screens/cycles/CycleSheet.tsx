import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeleteRow } from '../../components/DeleteRow';
import {
  FormChipGroup,
  FormDateField,
  FormSelectField,
  FormTextField,
} from '../../components/FormFields';
import { FormSheet } from '../../components/FormSheet';
import { showToast } from '../../components/Toast';
import type { Schemas } from '../../shared/api/types';
import {
  useDeleteCycleMutation,
  useSaveCycleMutation,
  type Cycle,
} from '../../shared/hooks/cycles';
import { PatientIdentity } from '../patients/PatientIdentity';
import {
  cycleSchema,
  getDefaultFields,
  MAX_NOTES_LENGTH,
  STATUSES,
  TYPES,
  type CycleFields,
} from './cycleForm';
import { expandCycleType, formatCycleType } from './format';

interface CycleSheetProps {
  patientId: string;
  /** The cycle to edit. Without it, the sheet adds one. */
  cycle?: Cycle;
  onClose: () => void;
}

export function CycleSheet({ patientId, cycle, onClose }: CycleSheetProps) {
  const { t } = useTranslation();
  const [cycleId] = useState(() => cycle?.id ?? randomUUID());
  const save = useSaveCycleMutation(patientId, cycleId);
  const deletion = useDeleteCycleMutation(patientId, cycleId);
  const { control, handleSubmit, formState } = useForm<CycleFields, unknown, Schemas['CycleEdit']>({
    resolver: zodResolver(cycleSchema),
    defaultValues: getDefaultFields(cycle),
  });

  function finishSave() {
    showToast(t('cycles.form.saved'));
    onClose();
  }

  return (
    <FormSheet
      title={t(cycle ? 'cycles.form.editTitle' : 'records.add.cycles')}
      isDirty={formState.isDirty}
      mutation={save}
      onSubmit={handleSubmit((body) => save.mutate(body, { onSuccess: finishSave }))}
      onClose={onClose}
    >
      <PatientIdentity patientId={patientId} />
      <FormSelectField
        control={control}
        name="type"
        label={t('cycles.form.type')}
        options={TYPES.map((value) => ({
          value,
          label: formatCycleType(value),
          description: expandCycleType(value),
        }))}
      />
      <FormChipGroup
        control={control}
        name="status"
        label={t('cycles.form.status')}
        options={STATUSES.map((value) => ({ value, label: t(`cycles.statuses.${value}`) }))}
      />
      <FormDateField control={control} name="startDate" label={t('cycles.form.startDate')} />
      <FormDateField
        isClearable
        control={control}
        name="endDate"
        label={t('cycles.form.endDate')}
      />
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('cycles.form.notes')}
        hint={t('cycles.form.notesHint')}
        maxLength={MAX_NOTES_LENGTH}
      />
      {cycle && (
        <DeleteRow
          text={t('cycles.deletion', { returnObjects: true })}
          mutation={deletion}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
