const FORMATTERS = {
  GBP: new Intl.NumberFormat('en-GB', { style: 'currency', currency: 'GBP' }),
  INR: new Intl.NumberFormat('en-IN', { style: 'currency', currency: 'INR' }),
};
const MINOR_UNITS_PER_MAJOR = 100;

/** Formats pence or paise as "£450.00" or "₹12,34,567.00". */
export function formatCurrency(amountMinor: number, currency: keyof typeof FORMATTERS): string {
  return FORMATTERS[currency].format(amountMinor / MINOR_UNITS_PER_MAJOR);
}
