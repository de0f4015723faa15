import { useEffect } from 'react';
import { invalidatePatientQueries } from '../../shared/api/queryClient';
import type { Appointment } from '../../shared/hooks/appointments';
import { isUpcoming } from './rules';
import { useServerTime } from './useServerTime';

const CLOCK_INTERVAL_MS = 30_000;

/**
 * Filters `appointments`, which were upcoming when they were fetched, to those that still are. The
 * server sends no event when one ends, so this also refetches the patient's data then.
 */
export function useUpcomingAppointments(appointments: Appointment[]): Appointment[] {
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const stalePatientId = appointments.find((item) => !isUpcoming(item, now))?.patientId;

  useEffect(() => {
    if (stalePatientId) void invalidatePatientQueries(stalePatientId);
  }, [stalePatientId]);

  return appointments.filter((item) => isUpcoming(item, now));
}

/** Whether a fetched next appointment has since ended. See `useUpcomingAppointments`. */
export function useHasEnded(nextAppointment: Appointment | null): boolean {
  const appointments = nextAppointment ? [nextAppointment] : [];
  return useUpcomingAppointments(appointments).length < appointments.length;
}
