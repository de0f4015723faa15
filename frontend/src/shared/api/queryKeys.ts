import type { Query } from '@tanstack/react-query';

/** Every query key comes from here: its scope decides when it is invalidated and evicted. */
export const queryKeys = {
  /** One patient's data: `patient(patientId, 'invoices')`. */
  patient: (patientId: string, ...parts: unknown[]) => ['patient', patientId, ...parts] as const,
  /** A record fetched by id, whose response names its `patientId`: `record('invoice', id)`. */
  record: (type: string, id: string, ...parts: unknown[]) =>
    ['record', type, id, ...parts] as const,
  /** Data that a change to any patient can affect: `list('inbox', filter)`. */
  list: (name: string, ...parts: unknown[]) => ['list', name, ...parts] as const,
  /** The signed-in user's own account: `account('sessions')`. */
  account: (name: string, ...parts: unknown[]) => ['account', name, ...parts] as const,
  /** Needs no session, and is the only scope that is kept after sign-out. */
  public: (name: string) => ['public', name] as const,
};

type ScopedQuery = Pick<Query, 'queryKey'> & { state: { data: unknown } };

export function hasScope(query: ScopedQuery, scope: keyof typeof queryKeys): boolean {
  return query.queryKey[0] === scope;
}

/** The patient whose data the query holds, when that is known. */
export function getQueryPatientId(query: ScopedQuery): string | undefined {
  if (hasScope(query, 'patient')) return query.queryKey[1] as string;
  if (!hasScope(query, 'record')) return undefined;
  return (query.state.data as { patientId?: string } | null | undefined)?.patientId;
}

/** True for the patient's own queries, for every list, and for records of an unknown patient. */
export function mayHoldPatientData(query: ScopedQuery, patientId: string): boolean {
  if (hasScope(query, 'account') || hasScope(query, 'public')) return false;
  return (getQueryPatientId(query) ?? patientId) === patientId;
}
