import { formatCountry } from '../../src/shared/format/countries';
import { formatCurrency } from '../../src/shared/format/currency';
import { formatFileSize } from '../../src/shared/format/fileSize';
import { getInitials } from '../../src/shared/format/names';

test.each([
  [45_000, 'GBP', '£450.00'],
  [-1_999, 'GBP', '-£19.99'],
  [123_456_700, 'INR', '₹12,34,567.00'],
] as const)('formatCurrency shows %i %s as %s', (amountMinor, currency, expected) => {
  expect(formatCurrency(amountMinor, currency)).toBe(expected);
});

test.each([
  [12, '1 KB'],
  [1_048_575, '1 MB'],
  [1_258_291, '1.2 MB'],
  [26_214_400, '25 MB'],
])('formatFileSize shows %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  ['Dr Helen Marsh', 'HM'],
  [' maría de la cruz ', 'MC'],
  ['Drew', 'D'],
  ['प्रिया नायर', 'पन'],
  ['𠮷田', '𠮷'],
])('getInitials of "%s" is %s', (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});

test.each([
  ['GB', 'United Kingdom'],
  ['ZZ', 'ZZ'],
])('formatCountry shows %s as %s', (countryCode, expected) => {
  expect(formatCountry(countryCode)).toBe(expected);
});
