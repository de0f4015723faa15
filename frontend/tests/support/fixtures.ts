import type { Schemas } from '../../src/shared/api/types';

/** The patient whom `renderWithProviders` signs in, with the doctor and the coordinator. */
export const patient: Schemas['PatientResponse'] = {
  id: 'patient-1',
  fullName: 'Priya Nair',
  dateOfBirth: '1990-03-14',
  country: 'GB',
  timeZone: 'Europe/London',
  status: 'active',
  deletionRequestedAt: null,
  doctor: { id: 'doctor-1', role: 'doctor', fullName: 'Dr Helen Marsh' },
  coordinator: { id: 'coordinator-1', role: 'coordinator', fullName: 'Amara Okafor' },
};
