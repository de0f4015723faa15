import { z } from 'zod';
import type { Schemas } from '../../shared/api/types';
import { formatCurrency } from '../../shared/format/currency';
import { addDays, getDateKey } from '../../shared/format/dateTime';
import type { Invoice } from '../../shared/hooks/billing';
import { i18n } from '../../shared/i18n';

export const CURRENCIES = ['GBP', 'INR'] as const;
export const MAX_LINE_COUNT = 50;
export const MAX_DESCRIPTION_LENGTH = 200;
const MAX_AMOUNT_MINOR = 999_999_999;
const DEFAULT_PAYMENT_TERM_DAYS = 14;

/** "19.99", or "19,99" from a keypad with a decimal comma. */
const PLAIN_AMOUNT = /^(\d+)(?:[.,](\d{0,2}))?$/;
/** "1,234.50" or "12,34,567". */
const GROUPED_AMOUNT = /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?$/;

/** Converts decimal text to minor units from its digits: 19.99 * 100 is 1998.9999999999998. */
export function parseAmountMinor(text: string): number | null {
  const match = PLAIN_AMOUNT.exec(text.trim()) ?? GROUPED_AMOUNT.exec(text.trim());
  if (!match) return null;
  const [, whole = '', fraction = ''] = match;
  return Number(whole.replaceAll(',', '') + fraction.padEnd(2, '0'));
}

function formatAmountInput(amountMinor: number): string {
  const digits = String(Math.abs(amountMinor)).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

// The decimal keypad has no minus key, so a discount is a kind of line with a positive amount.
const lineSchema = z.object({
  description: z.string().trim().min(1, i18n.t('billing.editor.descriptionRequired')),
  amount: z
    .string()
    .refine((text) => parseAmountMinor(text) !== null, i18n.t('billing.editor.amountInvalid')),
  isDiscount: z.boolean(),
});

type LineValues = z.input<typeof lineSchema>;

function getLineAmountMinor({ amount, isDiscount }: LineValues): number {
  const amountMinor = parseAmountMinor(amount) ?? 0;
  return isDiscount ? -amountMinor : amountMinor;
}

/** A line whose amount is not valid yet counts as zero. */
export function sumLines(lines: LineValues[]): number {
  return lines.reduce((total, line) => total + getLineAmountMinor(line), 0);
}

export const invoiceFormSchema = z
  .object({
    lines: z.array(lineSchema),
    currency: z.enum(CURRENCIES),
    dueDate: z
      .string()
      .refine((date) => date >= getDateKey(), i18n.t('billing.editor.dueDatePassed')),
  })
  .superRefine(({ lines, currency }, context) => {
    if (lines.some((line) => parseAmountMinor(line.amount) === null)) return;
    const total = sumLines(lines);
    // The last line is next to the total, and the form scrolls to a field's error.
    const path = ['lines', lines.length - 1, 'amount'];
    const amounts = [total, ...lines.map(getLineAmountMinor)];
    if (amounts.some((amount) => Math.abs(amount) > MAX_AMOUNT_MINOR)) {
      const amount = formatCurrency(MAX_AMOUNT_MINOR, currency);
      const message = i18n.t('billing.editor.amountTooLarge', { amount });
      context.addIssue({ code: 'custom', path, message });
    } else if (total <= 0) {
      const message = i18n.t('billing.editor.totalNotPositive');
      context.addIssue({ code: 'custom', path, message });
    }
  })
  .transform(({ lines, currency, dueDate }): Schemas['InvoiceDraft'] => ({
    items: lines.map((line) => ({
      description: line.description,
      amountMinor: getLineAmountMinor(line),
    })),
    currency,
    dueDate,
  }));

export type InvoiceFormValues = z.input<typeof invoiceFormSchema>;

export function createEmptyLine(isDiscount: boolean): LineValues {
  return { description: '', amount: '', isDiscount };
}

export function getInitialValues(draft: Invoice | undefined): InvoiceFormValues {
  if (!draft) {
    const dueDate = addDays(getDateKey(), DEFAULT_PAYMENT_TERM_DAYS);
    return { lines: [createEmptyLine(false)], currency: 'GBP', dueDate };
  }
  const lines = draft.items.map(({ description, amountMinor }) => ({
    description,
    amount: formatAmountInput(amountMinor),
    isDiscount: amountMinor < 0,
  }));
  return { lines, currency: draft.currency, dueDate: draft.dueDate };
}
