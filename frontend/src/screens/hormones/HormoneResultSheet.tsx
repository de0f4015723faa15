import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import {
  FormChipGroup,
  FormDateField,
  FormSelectField,
  FormTextField,
} from '../../components/FormFields';
import { FormSheet } from '../../components/FormSheet';
import { showToast } from '../../components/Toast';
import { useIsLargeText } from '../../components/useIsLargeText';
import { formatDate, getDateKey } from '../../shared/format/dateTime';
import { useDocumentsQuery } from '../../shared/hooks/documents';
import {
  useSaveHormoneResultMutation,
  type HormoneResult,
  type Marker,
} from '../../shared/hooks/hormones';
import { useSession } from '../../shared/stores/session';
import { StaffFormIdentity } from '../records/StaffFormIdentity';
import { formatUnit } from './format';
import {
  COMPARATORS,
  getDefaultFields,
  getDefaultUnit,
  MARKERS,
  resultSchema,
  UNITS,
} from './resultForm';

const MAX_VALUE_LENGTH = 8;

interface HormoneResultSheetProps {
  patientId: string;
  marker: Marker;
  /** The result to edit. Without it, the sheet adds one. */
  result?: HormoneResult;
  onSaved?: (result: HormoneResult) => void;
  onClose: () => void;
}

export function HormoneResultSheet(props: HormoneResultSheetProps) {
  const { patientId, result, onSaved, onClose } = props;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isPatient = useSession().role === 'patient';
  const [resultId] = useState(() => result?.id ?? randomUUID());
  const save = useSaveHormoneResultMutation(patientId, resultId, !result);
  const reportOptions = useReportOptions(patientId, result);
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(resultSchema),
    defaultValues: getDefaultFields(props.marker, result),
  });
  const marker = useWatch({ control, name: 'marker' });

  function changeMarker(nextMarker: Marker) {
    if (nextMarker === marker) return;
    setValue('marker', nextMarker);
    setValue('unit', getDefaultUnit(nextMarker), { shouldValidate: formState.isSubmitted });
  }

  function finishSave(savedResult: HormoneResult) {
    showToast(t('hormones.form.saved'));
    onSaved?.(savedResult);
    onClose();
  }

  return (
    <FormSheet
      title={t(result ? 'hormones.form.editTitle' : 'records.add.hormones')}
      subtitle={t(isPatient ? 'hormones.form.patientNotice' : 'hormones.form.doctorNotice')}
      isDirty={formState.isDirty}
      mutation={save}
      onSubmit={handleSubmit((body) => save.mutate(body, { onSuccess: finishSave }))}
      onClose={onClose}
    >
      <StaffFormIdentity patientId={patientId} />
      <ChipGroup
        fill
        label={t('hormones.markerLabel')}
        hint={t(`hormones.markers.${marker}`)}
        options={MARKERS.map((value) => ({ value, label: value }))}
        value={marker}
        onChange={changeMarker}
      />
      <FormTextField
        control={control}
        name="value"
        label={t('hormones.form.value')}
        suffix={marker === 'AFC' ? formatUnit('count') : undefined}
        keyboardType={marker === 'AFC' ? 'number-pad' : 'decimal-pad'}
        maxLength={MAX_VALUE_LENGTH}
        autoComplete="off"
      />
      {marker !== 'AFC' && (
        <FormChipGroup
          fill
          control={control}
          name="unit"
          label={t('hormones.form.unit')}
          hint={marker === 'AMH' ? t('hormones.form.unitHint') : undefined}
          options={UNITS[marker].map((value) => ({ value, label: value }))}
        />
      )}
      <FormChipGroup
        fill={!isLargeText}
        control={control}
        name="comparator"
        label={t('hormones.form.comparator')}
        options={COMPARATORS.map((value) => ({
          value,
          label: t(`hormones.form.comparators.${value}`),
        }))}
      />
      <FormDateField
        control={control}
        name="takenOn"
        label={t('hormones.form.date')}
        maximumDate={getDateKey()}
      />
      {reportOptions.length > 0 && (
        <FormSelectField
          control={control}
          name="documentId"
          label={t('hormones.form.document')}
          options={[{ value: '', label: t('hormones.form.noDocument') }, ...reportOptions]}
        />
      )}
    </FormSheet>
  );
}

/** The patient's latest stored documents, and the linked one if it is older than those. */
function useReportOptions(patientId: string, result: HormoneResult | undefined) {
  const { data: documents = [] } = useDocumentsQuery(patientId);
  const options = documents
    .filter(({ status }) => status === 'stored')
    .map(({ id, title, createdAt }) => ({
      value: id,
      label: title,
      description: formatDate(createdAt),
    }));
  const linkedId = result?.documentId;
  if (!linkedId || options.some(({ value }) => value === linkedId)) return options;
  return [...options, { value: linkedId, label: result.documentTitle ?? '' }];
}
