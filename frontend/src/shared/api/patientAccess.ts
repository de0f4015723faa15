import { useSessionStore } from '../stores/session';
import { sendRequest } from './client';
import { denyPatientQueries, invalidatePatientQueries, queryClient } from './queryClient';
import { getQueryPatientId } from './queryKeys';

/** Queries wait for the check on resume, so a slow one soon reports the app as offline. */
const ACCESS_CHECK_TIMEOUT_MS = 8_000;

export function getCachedPatientIds(): string[] {
  const queries = queryClient.getQueryCache().getAll();
  return [...new Set(queries.flatMap((query) => getQueryPatientId(query) ?? []))];
}

/**
 * Drops the cached data of the patients who have been handed over to someone else. Call it before
 * a refetch, because each 403 appears as a refused attempt in the patient's access history.
 */
export async function denyUnassignedPatients(patientIds: string[]): Promise<void> {
  if (patientIds.length === 0 || useSessionStore.getState().session?.role === 'patient') return;
  try {
    const access = await sendRequest('post', '/me/patient-access', {
      body: { patientIds },
      timeoutMs: ACCESS_CHECK_TIMEOUT_MS,
    });
    patientIds.filter((id) => !access.patientIds.includes(id)).forEach(denyPatientQueries);
  } catch {
    // The check runs again when the socket next connects.
  }
}

/** Like `invalidatePatientQueries`, after a change that may have been a handover. */
export async function refreshPatientQueries(patientId: string): Promise<void> {
  await denyUnassignedPatients(getCachedPatientIds().filter((id) => id === patientId));
  await invalidatePatientQueries(patientId);
}
