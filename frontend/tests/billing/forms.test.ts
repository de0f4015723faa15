import { cardFormSchema, formatCardNumber, formatExpiry } from '../../src/screens/billing/cardForm';
import { formatChargeAmount } from '../../src/screens/billing/charges';
import {
  getInitialValues,
  invoiceFormSchema,
  parseAmountMinor,
} from '../../src/screens/billing/invoiceForm';
import { CHARGE, createInvoice } from './fixtures';

describe('parseAmountMinor', () => {
  test.each([
    ['19.99', 1999],
    ['19,99', 1999],
    ['0.5', 50],
    [' 450 ', 45_000],
    ['1,200', 120_000],
    ['12,34,567.00', 123_456_700],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseAmountMinor(text)).toBe(expected);
  });

  test.each(['', '19.999', '1e3', '-5', '0,125', '1.200,50', 'ten'])('refuses "%s"', (text) => {
    expect(parseAmountMinor(text)).toBeNull();
  });
});

describe('invoiceFormSchema', () => {
  function parseLines(amount: string, discount: string) {
    const lines = [
      { description: 'Scan', amount, isDiscount: false },
      { description: 'Package', amount: discount, isDiscount: true },
    ];
    return invoiceFormSchema.safeParse({ ...getInitialValues(undefined), lines });
  }

  test('refuses a total of zero', () => {
    expect(parseLines('50', '50').error?.issues).toMatchObject([
      { message: 'The total must be more than zero.' },
    ]);
  });

  test('refuses a total above the limit', () => {
    expect(parseLines('10000001', '1').error?.issues).toMatchObject([
      { message: 'An invoice can total up to £9,999,999.99.' },
    ]);
  });

  test('returns the lines of a stored draft unchanged', () => {
    const items = [
      { description: 'Scan', amountMinor: 1999 },
      { description: 'Package', amountMinor: -5 },
    ];

    expect(invoiceFormSchema.parse(getInitialValues(createInvoice({ items }))).items).toEqual(
      items,
    );
  });
});

describe('card input', () => {
  const CARD = {
    number: '4242 4242 4242 4242',
    expiry: `12 / ${(new Date().getFullYear() + 2) % 100}`,
    securityCode: '123',
    holderName: 'Priya Nair',
  };

  test.each([
    ['4242-4242-4242-4242', '4242 4242 4242 4242'],
    ['3782822463100059', '3782 822463 10005'],
    ['4242 ', '4242'],
  ])('formats the number "%s" as "%s"', (text, expected) => {
    expect(formatCardNumber(text)).toBe(expected);
  });

  test.each([
    ['4', '04'],
    ['1', '1'],
    ['1/29', '01 / 29'],
    ['12/2030', '12 / 30'],
    ['12 / ', '12'],
  ])('formats the expiry "%s" as "%s"', (text, expected) => {
    expect(formatExpiry(text)).toBe(expected);
  });

  test.each([
    ['number', { number: '4242 4242 4242 4241' }],
    ['expiry', { expiry: '01 / 21' }],
    ['securityCode', { number: '3782 822463 10005' }],
    ['holderName', { holderName: ' ' }],
  ])('reports an invalid %s', (field, values) => {
    expect(cardFormSchema.safeParse({ ...CARD, ...values }).error?.issues).toMatchObject([
      { path: [field] },
    ]);
  });
});

test('formatChargeAmount uses the decimal places of an unexpected currency', () => {
  expect(formatChargeAmount({ ...CHARGE, currency: 'JPY' })).toContain('45,000');
});
