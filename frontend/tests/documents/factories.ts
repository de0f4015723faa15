import type { PickedFile } from '../../src/shared/adapters';
import type { PatientDocument } from '../../src/shared/hooks/documents';

export function createDocument(overrides: Partial<PatientDocument> = {}): PatientDocument {
  return {
    id: 'document-1',
    patientId: 'patient-1',
    uploaderId: 'patient-1',
    clientId: 'client-1',
    category: 'lab',
    title: 'Blood test',
    fileName: 'bloods.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2_048,
    status: 'stored',
    createdAt: '2027-01-08T09:00:00Z',
    reviewedAt: null,
    ...overrides,
  };
}

export function createPickedFile(overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    uri: 'file:///cache/picked',
    name: 'day_3_bloods.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2_048,
    ...overrides,
  };
}
