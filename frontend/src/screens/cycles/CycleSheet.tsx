import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import {
  FormChipGroup,
  FormDateField,
  FormSelectField,
  FormTextField,
} from '../../components/FormFields';
import { showToast } from '../../components/Toast';
import {
  useDeleteCycleMutation,
  useSaveCycleMutation,
  type Cycle,
} from '../../shared/hooks/cycles';
import { i18n } from '../../shared/i18n';
import { PatientIdentity } from '../patients/PatientIdentity';
import { expandCycleType, formatCycleType } from './format';

const TYPES = ['IVF', 'ICSI', 'IUI', 'FET', 'egg_freezing', 'other'] as const;
const STATUSES = ['planned', 'in_progress', 'completed', 'cancelled'] as const;
const MAX_NOTES_LENGTH = 2_000;

const cycleSchema = z
  .object({
    type: z.enum(TYPES, i18n.t('cycles.form.typeRequired')),
    status: z.enum(STATUSES),
    startDate: z.string().min(1, i18n.t('cycles.form.startDateRequired')),
    endDate: z.string().transform((date) => date || null),
    notes: z.string().trim(),
  })
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    error: i18n.t('cycles.form.endBeforeStart'),
  });

interface CycleSheetProps {
  patientId: string;
  /** The cycle to edit. Without it, the sheet adds one. */
  cycle?: Cycle;
  onClose: () => void;
}

export function CycleSheet({ patientId, cycle, onClose }: CycleSheetProps) {
  const { t } = useTranslation();
  const [cycleId] = useState(() => cycle?.id ?? randomUUID());
  const [isDeleting, setIsDeleting] = useState(false);
  const save = useSaveCycleMutation(patientId, cycleId);
  const deletion = useDeleteCycleMutation(patientId, cycleId);
  const { control, handleSubmit, formState } = useForm<
    z.input<typeof cycleSchema>,
    unknown,
    z.output<typeof cycleSchema>
  >({
    resolver: zodResolver(cycleSchema),
    defaultValues: {
      type: cycle?.type,
      status: cycle?.status ?? 'planned',
      startDate: cycle?.startDate ?? '',
      endDate: cycle?.endDate ?? '',
      notes: cycle?.notes ?? '',
    },
  });

  function closeWithToast(message: string) {
    showToast(message);
    onClose();
  }

  const saveCycle = handleSubmit((body) =>
    save.mutate(body, { onSuccess: () => closeWithToast(t('cycles.form.saved')) }),
  );

  function deleteCycle() {
    deletion.mutate(undefined, { onSuccess: () => closeWithToast(t('cycles.deletion.done')) });
  }

  return (
    <>
      <BottomSheet
        visible
        isDirty={formState.isDirty}
        busy={save.isPending}
        title={t(cycle ? 'cycles.form.editTitle' : 'records.add.cycles')}
        onClose={onClose}
        footer={
          <>
            <ErrorBanner error={save.error} />
            <Button
              requiresConnection
              label={t('common.actions.save')}
              busy={save.isPending}
              onPress={saveCycle}
            />
          </>
        }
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
          <Button
            variant="dangerSoft"
            icon="trash-can-outline"
            label={t('cycles.deletion.action')}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </BottomSheet>
      <ConfirmDialog
        destructive
        requiresConnection
        visible={isDeleting}
        title={t('cycles.deletion.title')}
        message={t('cycles.deletion.message')}
        confirmLabel={t('common.actions.delete')}
        busy={deletion.isPending}
        error={deletion.error}
        onConfirm={deleteCycle}
        onCancel={() => setIsDeleting(false)}
      />
    </>
  );
}
