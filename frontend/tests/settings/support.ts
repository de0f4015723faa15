import type { Schemas } from '../../src/shared/api/types';
import { stubRoute } from '../support/api';
import { patient } from '../support/fixtures';

export const EMAIL = 'priya@example.com';

/** Answers `GET /me` with the signed-in patient. */
export function stubCurrentPatient(overrides: Partial<Schemas['PatientResponse']> = {}) {
  return stubRoute('get', '/me', {
    id: patient.id,
    role: 'patient',
    email: EMAIL,
    fullName: patient.fullName,
    createdAt: '2027-01-01T09:00:00Z',
    patient: { ...patient, ...overrides },
  });
}
