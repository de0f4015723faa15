import { z } from 'zod';
import { toZonedMoment } from '../../shared/format/dateTime';
import type { PriorTreatment, Question } from '../../shared/hooks/intake';
import { i18n } from '../../shared/i18n';

export const MAX_ANSWER_LENGTH = 2000;
export const MAX_NOTE_LENGTH = 1000;
const MAX_NUMBER = 1_000_000_000;
const EARLIEST_TREATMENT_YEAR = 1960;

export const TREATMENT_TYPES = [
  'IVF',
  'ICSI',
  'IUI',
  'FET',
  'egg_freezing',
  'other',
] as const satisfies PriorTreatment['type'][];

/** A comma is a decimal separator, unless three digits follow it, as in "1,000". */
const NUMBER_PATTERN = /^-?(\d+\.?|\d*\.\d+|\d+,\d{0,2})$/;

function createNumberSchema(question: Question) {
  const min = question.min ?? -MAX_NUMBER;
  const max = question.max ?? MAX_NUMBER;
  const range = z
    .number()
    .min(min, i18n.t('intake.question.belowMinimum', { min }))
    .max(max, i18n.t('intake.question.aboveMaximum', { max }));
  return z
    .string()
    .regex(NUMBER_PATTERN, i18n.t('intake.question.notNumber'))
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(question.wholeNumber ? range.int(i18n.t('intake.question.notWholeNumber')) : range);
}

/** Converts the text of a text or number question. Blank and invalid text have the value null. */
export function parseTypedAnswer(
  question: Question,
  text: string,
): { value: string | number | null; error?: string } {
  const trimmedText = text.trim();
  if (trimmedText === '') return { value: null };
  if (question.type !== 'number') return { value: trimmedText };
  const result = createNumberSchema(question).safeParse(trimmedText);
  return { value: result.data ?? null, error: result.error?.issues[0]?.message };
}

export function createTreatmentSchema() {
  const years = { minYear: EARLIEST_TREATMENT_YEAR, maxYear: toZonedMoment(Date.now()).year() };
  const yearMessage = i18n.t('intake.treatments.yearInvalid', years);
  return z.object({
    type: z.string().pipe(z.enum(TREATMENT_TYPES, i18n.t('intake.treatments.typeRequired'))),
    year: z
      .string()
      .regex(/^\d{4}$/, yearMessage)
      .transform(Number)
      .pipe(z.number().min(years.minYear, yearMessage).max(years.maxYear, yearMessage)),
    clinicCountry: z.string().min(1, i18n.t('intake.treatments.countryRequired')),
    outcome: z.string().trim(),
  });
}
