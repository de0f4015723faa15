import type { Schemas } from '../../src/shared/api/types';

export const intake: Schemas['IntakeProgress'] = {
  status: 'draft',
  submittedAt: null,
  reviewedAt: null,
  requiredCount: 11,
  answeredCount: 0,
  percent: 0,
  remainingQuestionCount: 18,
  hasOpenEditRequest: false,
};

/** Home for a patient who has only registered. */
export function createHome(
  overrides: Partial<Schemas['HomeResponse']> = {},
): Schemas['HomeResponse'] {
  return {
    fullName: 'Priya Nair',
    status: 'registering',
    deletionRequestedAt: null,
    doctorName: 'Dr Helen Marsh',
    clinicTimeZone: 'Europe/London',
    intake,
    nextAppointment: null,
    unreadMessageCount: 0,
    unpaidTotals: [],
    latestUpdates: [],
    unreadUpdateCount: 0,
    ...overrides,
  };
}
