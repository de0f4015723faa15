import { z } from 'zod';
import type { Schemas } from '../../shared/api/types';
import { getDateKey } from '../../shared/format/dateTime';
import type { HormoneResult, Marker, Unit } from '../../shared/hooks/hormones';
import { i18n } from '../../shared/i18n';

export const MARKERS = ['AMH', 'FSH', 'AFC'] as const;
export const COMPARATORS = ['exact', '<', '>'] as const;
export const UNITS: Record<Marker, readonly [Unit, ...Unit[]]> = {
  AMH: ['pmol/L', 'ng/mL'],
  FSH: ['IU/L', 'mIU/mL'],
  AFC: ['count'],
};

const MAX_VALUE = 1_000;
const MAX_FOLLICLE_COUNT = 100;
const DECIMAL_PATTERN = /^\d*\.?\d{1,3}$|^\d+$/;

const fieldsSchema = z.object({
  marker: z.enum(MARKERS),
  comparator: z.enum(COMPARATORS),
  value: z.string(),
  unit: z.string(),
  takenOn: z.string(),
  documentId: z.string(),
});

export type ResultFields = z.infer<typeof fieldsSchema>;

/** The number stays text, so that trailing zeros are stored as entered. */
function normalizeNumber(text: string): string {
  return text.trim().replace(',', '.');
}

function findValueError({ marker, comparator, value }: ResultFields): string | undefined {
  const text = normalizeNumber(value);
  const number = Number(text);
  if (text === '') return i18n.t('hormones.form.valueRequired');
  if (marker === 'AFC' && (!/^\d+$/.test(text) || number > MAX_FOLLICLE_COUNT)) {
    return i18n.t('hormones.form.countInvalid');
  }
  if (!DECIMAL_PATTERN.test(text)) return i18n.t('hormones.form.valueInvalid');
  if (number === 0 && (marker !== 'AFC' || comparator === '<')) {
    return i18n.t('hormones.form.valueNotPositive');
  }
  return number > MAX_VALUE ? i18n.t('hormones.form.valueTooLarge') : undefined;
}

function findDateError({ takenOn }: ResultFields): string | undefined {
  if (takenOn === '') return i18n.t('hormones.form.dateRequired');
  return takenOn > getDateKey() ? i18n.t('errors.date_in_future') : undefined;
}

export const resultSchema = fieldsSchema.transform(
  (fields, context): Schemas['HormoneResultEdit'] => {
    const unit = UNITS[fields.marker].find((candidate) => candidate === fields.unit);
    const errors = {
      value: findValueError(fields),
      unit: unit ? undefined : i18n.t('hormones.form.unitRequired'),
      takenOn: findDateError(fields),
    };
    for (const [name, message] of Object.entries(errors)) {
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }
    if (!unit) return z.NEVER;
    return {
      marker: fields.marker,
      comparator: fields.comparator === 'exact' ? null : fields.comparator,
      value: normalizeNumber(fields.value),
      unit,
      takenOn: fields.takenOn,
      documentId: fields.documentId || null,
    };
  },
);

/** AMH has no default unit, because the wrong one is a 7.14-fold error. */
export function getDefaultUnit(marker: Marker): string {
  return marker === 'AMH' ? '' : UNITS[marker][0];
}

export function getDefaultFields(marker: Marker, result?: HormoneResult): ResultFields {
  return {
    marker,
    comparator: result?.comparator ?? 'exact',
    value: result?.text.replace(/^[<>]/, '') ?? '',
    unit: result?.unit ?? getDefaultUnit(marker),
    takenOn: result?.takenOn ?? '',
    documentId: result?.documentId ?? '',
  };
}
