import { z } from 'zod';
import { getDateKey } from '../../shared/format/dateTime';
import { i18n } from '../../shared/i18n';

export const MINIMUM_AGE = 18;
export const MAX_NAME_LENGTH = 120;
const EARLIEST_DATE_OF_BIRTH = '1900-01-01';
const DATE_SEPARATOR = ' / ';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email(i18n.t('auth.welcome.emailInvalid'))),
});

/**
 * Shapes typed text as `DD / MM / YYYY`. A separator follows only a part that has a successor, so
 * backspace is never stuck on one. A pasted "4/3/1990" gains its leading zeros.
 */
export function formatDateOfBirthInput(text: string): string {
  const paddedText = /^\d{1,2}\D\d{1,2}\D\d{4}$/.test(text) ? text.replace(/\b\d\b/g, '0$&') : text;
  const digits = paddedText.replace(/\D/g, '');
  const parts = [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4, 8)];
  return parts.filter(Boolean).join(DATE_SEPARATOR);
}

const invalidDateMessage = i18n.t('auth.register.dateOfBirthInvalid');

/** Parses the text of `formatDateOfBirthInput` to `YYYY-MM-DD`. */
export const dateOfBirthSchema = z
  .string()
  .transform((text) => text.split(DATE_SEPARATOR).reverse().join('-'))
  .pipe(
    z.iso
      .date({ error: invalidDateMessage, abort: true })
      .refine((date) => date >= EARLIEST_DATE_OF_BIRTH, invalidDateMessage)
      .refine((date) => date <= getDateKey(), i18n.t('auth.register.dateOfBirthFuture')),
  );

export const registrationFormSchema = z.object({
  fullName: z.string().trim().min(1, i18n.t('auth.register.fullNameRequired')),
  dateOfBirth: dateOfBirthSchema,
  country: z.string().min(1, i18n.t('auth.register.countryRequired')),
  acceptsTerms: z.boolean().pipe(z.literal(true, i18n.t('auth.register.termsRequired'))),
  acceptsDisclaimer: z.boolean().pipe(z.literal(true, i18n.t('auth.register.disclaimerRequired'))),
});
