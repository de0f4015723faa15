import type { HormoneResult } from '../../src/shared/hooks/hormones';

/** An unverified AMH of <0.01 ng/mL. */
export function createResult(overrides: Partial<HormoneResult> = {}): HormoneResult {
  return {
    id: 'result-1',
    patientId: 'patient-1',
    marker: 'AMH',
    comparator: '<',
    value: 0.01,
    unit: 'ng/mL',
    text: '<0.01',
    displayValues: [
      { unit: 'pmol/L', value: 0.07, text: '<0.07' },
      { unit: 'ng/mL', value: 0.01, text: '<0.01' },
    ],
    takenOn: '2026-07-03',
    source: 'patient',
    verifiedBy: null,
    verifiedByName: null,
    documentId: null,
    documentTitle: null,
    version: 1,
    createdAt: '2026-07-04T09:00:00Z',
    removedAt: null,
    removalReason: null,
    ...overrides,
  };
}
