import { getAdapters } from '../../shared/adapterRegistry';
import type { PickedFile, PickResult } from '../../shared/adapters';
import { userStorage } from '../../shared/offline/userStorage';

/** Stored only while the photo picker is open. */
const PATIENT_ID_KEY = 'photoPick.patientId';

export interface InterruptedPick {
  patientId: string;
  file: PickedFile;
}

/** Stores `patientId` first, because Android may destroy the app behind the picker. */
export async function pickPatientPhoto(patientId: string): Promise<PickResult> {
  await userStorage.setItem(PATIENT_ID_KEY, patientId);
  try {
    return await getAdapters().files.pickPhoto();
  } finally {
    await userStorage.removeItem(PATIENT_ID_KEY);
  }
}

/** The result of a `pickPatientPhoto` that never returned, once. */
export async function consumeInterruptedPick(): Promise<InterruptedPick | null> {
  const patientId = await userStorage.getItem(PATIENT_ID_KEY);
  if (patientId === null) return null;
  await userStorage.removeItem(PATIENT_ID_KEY);
  const result = await getAdapters().files.consumePendingPhoto();
  return result.status === 'picked' ? { patientId, file: result.file } : null;
}
