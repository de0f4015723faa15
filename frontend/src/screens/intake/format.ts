import { formatCountry } from '../../shared/format/countries';
import { formatDate } from '../../shared/format/dateTime';
import type { AnswerValue, PriorTreatment, Question } from '../../shared/hooks/intake';
import { i18n } from '../../shared/i18n';
import { formatCycleType } from '../cycles/format';

export function formatAnswer(type: Question['type'], value: NonNullable<AnswerValue>): string {
  if (typeof value === 'boolean') return i18n.t(`intake.question.${value ? 'yes' : 'no'}`);
  // An option may contain commas, so each gets its own line.
  if (Array.isArray(value)) return value.join('\n');
  return type === 'date' ? formatDate(value, 'long') : String(value);
}

export function formatTreatmentTitle({ type, year }: PriorTreatment): string {
  return i18n.t('intake.treatments.summary', { type: formatCycleType(type), year });
}

export function formatTreatmentDetails({ clinicCountry, outcome }: PriorTreatment): string {
  return [formatCountry(clinicCountry), outcome].filter(Boolean).join(' · ');
}
