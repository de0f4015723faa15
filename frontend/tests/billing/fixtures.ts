import type { Schemas } from '../../src/shared/api/types';
import type { Invoice } from '../../src/shared/hooks/billing';
import { stubRoute } from '../support/api';

export const INVOICE_ID = 'invoice-1';
export const PATIENT_ID = 'patient-1';

export const CLINIC: Schemas['ClinicResponse'] = {
  name: 'Anara Fertility Clinic',
  address: '12 Orchard Mews, London',
  timeZone: 'Europe/London',
  phone: '+44 20 7946 0123',
  outOfHoursPhone: '+44 7700 900123',
  supportEmail: 'help@anara.example',
  replyTime: 'within one working day',
  acceptsCardPayments: true,
};

export const CHARGE: Schemas['ChargeResponse'] = {
  paymentId: 'pay_1',
  confirmedAt: '2027-01-11T12:00:00Z',
  amountMinor: 45_000,
  currency: 'GBP',
  cardNetwork: 'Visa',
  cardLast4: '4242',
};

export function createInvoice(overrides: Partial<Invoice> = {}): Invoice {
  return {
    id: INVOICE_ID,
    patientId: PATIENT_ID,
    number: 'INV-2027-0042',
    items: [{ description: 'Follow-up consultation', amountMinor: 45_000 }],
    currency: 'GBP',
    totalMinor: 45_000,
    dueDate: '2099-01-24',
    status: 'issued',
    isOverdue: false,
    issuedAt: '2027-01-10T12:00:00Z',
    paidAt: null,
    voidedAt: null,
    voidReason: null,
    paymentIntentId: null,
    paymentState: null,
    declineReason: null,
    receipt: null,
    exceptions: [],
    ...overrides,
  };
}

export function stubInvoice(overrides: Partial<Invoice> = {}) {
  return stubRoute('get', '/invoices/{invoiceId}', createInvoice(overrides));
}
