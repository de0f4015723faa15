import type { Schemas } from '../../src/shared/api/types';

export const RECORD_ID = '7b0e6f0c-3a52-4d0b-9a57-0d5a1c2e9f11';

export function createUpdate(
  overrides: Partial<Schemas['UpdateResponse']> = {},
): Schemas['UpdateResponse'] {
  return {
    id: 'update-1',
    patientId: 'patient-1',
    authorId: 'doctor-1',
    authorName: 'Dr Helen Marsh',
    isPost: true,
    title: 'Your plan',
    body: 'We start on Monday.',
    link: null,
    createdAt: '2027-01-08T09:00:00Z',
    readAt: null,
    ...overrides,
  };
}
