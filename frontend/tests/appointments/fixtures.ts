import type { Schemas } from '../../src/shared/api/types';
import { stubRoute } from '../support/api';
import { patient } from '../support/fixtures';

const NOW = Date.parse('2027-01-11T09:00:00Z');
export const MINUTE_MS = 60_000;
export const CLINIC_ADDRESS = '12 Orchard Row, London';

export function createSlot(start: string, mode: Schemas['AppointmentMode'] = 'video') {
  const end = new Date(Date.parse(start) + 30 * MINUTE_MS).toISOString();
  return { id: `slot-${Date.parse(start)}`, start, end, mode };
}

export function createAppointment(
  start = '2027-01-14T10:00:00Z',
  overrides: Partial<Schemas['AppointmentResponse']> = {},
): Schemas['AppointmentResponse'] {
  const { id: slotId, ...timing } = createSlot(start);
  return {
    ...timing,
    id: 'appointment-1',
    slotId,
    patientId: patient.id,
    doctorId: 'doctor-1',
    doctorName: 'Dr Helen Marsh',
    status: 'confirmed',
    notes: '',
    videoUrl: null,
    cancelledBy: null,
    cancellationReason: null,
    updatedAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

/** Sets the clock to `NOW`, and stubs the patient and a clinic in London, for each test. */
export function setUpClinic() {
  beforeEach(() => {
    jest.setSystemTime(NOW);
    stubRoute('get', '/patients/{patientId}', patient);
    stubRoute('get', '/clinic', {
      name: 'Anara Fertility',
      address: CLINIC_ADDRESS,
      timeZone: 'Europe/London',
      phone: '+442079460000',
      outOfHoursPhone: '+442079460001',
      supportEmail: 'help@anara.example',
      replyTime: 'within one working day',
      acceptsCardPayments: true,
    });
  });
}
