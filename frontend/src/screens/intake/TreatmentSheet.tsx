import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FormSelectField, FormTextField } from '../../components/FormFields';
import { COUNTRY_OPTIONS } from '../../shared/format/countries';
import {
  enqueueTreatment,
  enqueueTreatmentRemoval,
  type PriorTreatment,
} from '../../shared/hooks/intake';
import { expandCycleType, formatCycleType } from '../cycles/format';
import { formatTreatmentTitle } from './format';
import { reportStorageError } from './reportStorageError';
import { createTreatmentSchema, MAX_NOTE_LENGTH, TREATMENT_TYPES } from './schemas';

interface TreatmentSheetProps {
  patientId: string;
  /** Undefined adds a treatment. */
  treatment: PriorTreatment | undefined;
  onClose: () => void;
}

export function TreatmentSheet({ patientId, treatment, onClose }: TreatmentSheetProps) {
  const { t } = useTranslation();
  // One id for the life of the sheet, so that a second tap on Save adds no second treatment.
  const [id] = useState(() => treatment?.id ?? randomUUID());
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createTreatmentSchema()),
    defaultValues: {
      type: treatment?.type ?? '',
      year: String(treatment?.year ?? ''),
      clinicCountry: treatment?.clinicCountry ?? '',
      outcome: treatment?.outcome ?? '',
    },
  });

  const saveTreatment = handleSubmit((values) => {
    enqueueTreatment(patientId, { id, ...values }).catch(reportStorageError);
    onClose();
  });

  return (
    <>
      <BottomSheet
        visible
        title={t(treatment ? 'intake.treatments.editTitle' : 'intake.treatments.add')}
        isDirty={formState.isDirty}
        onClose={onClose}
        footer={<Button label={t('common.actions.save')} onPress={saveTreatment} />}
      >
        <FormSelectField
          control={control}
          name="type"
          label={t('intake.treatments.type')}
          options={TREATMENT_TYPES.map((value) => ({
            value,
            label: formatCycleType(value),
            description: expandCycleType(value),
          }))}
        />
        <FormTextField
          control={control}
          name="year"
          label={t('intake.treatments.year')}
          keyboardType="number-pad"
          maxLength={4}
        />
        <FormSelectField
          control={control}
          name="clinicCountry"
          label={t('intake.treatments.country')}
          options={COUNTRY_OPTIONS}
        />
        <FormTextField
          control={control}
          name="outcome"
          label={t('intake.treatments.outcome')}
          hint={t('intake.treatments.outcomeHint')}
          multiline
          maxLength={MAX_NOTE_LENGTH}
        />
        {treatment && (
          <Button
            variant="dangerSoft"
            size="small"
            label={t('intake.treatments.remove')}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </BottomSheet>
      {treatment && (
        <ConfirmDialog
          visible={isConfirmingRemoval}
          destructive
          title={t('intake.treatments.removeTitle')}
          message={formatTreatmentTitle(treatment)}
          confirmLabel={t('intake.treatments.remove')}
          onConfirm={() => {
            enqueueTreatmentRemoval(patientId, treatment).catch(reportStorageError);
            onClose();
          }}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
