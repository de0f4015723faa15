import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { sendRequest } from '../api/client';
import { invalidatePatientQueries, queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import { usePagedQuery } from './usePagedQuery';
import { usePatientMutation } from './usePatientMutation';

export type Appointment = Schemas['AppointmentResponse'];
export type AppointmentMode = Schemas['AppointmentMode'];
export type Slot = Schemas['SlotResponse'];

const HOLD_PATH = '/patients/{patientId}/slots/{slotId}/hold';
/** Mutations in one scope run in order, so a release cannot overtake the hold that it releases. */
const HOLD_SCOPE = { id: 'slotHold' };

export function useAppointmentsQuery(patientId: string, period: Schemas['AppointmentPeriod']) {
  return usePagedQuery({
    queryKey: queryKeys.patient(patientId, 'appointments', period),
    fetchPage: async ({ cursor, signal }) => {
      const page = await sendRequest('get', '/patients/{patientId}/appointments', {
        path: { patientId },
        query: { period, cursor },
        signal,
      });
      // Makes each listed appointment's screen available offline.
      page.items.forEach(cacheAppointment);
      return page;
    },
  });
}

export function cacheAppointment(appointment: Appointment): Appointment {
  queryClient.setQueryData(queryKeys.record('appointment', appointment.id), appointment);
  return appointment;
}

export function useAppointmentQuery(appointmentId: string) {
  return useQuery({
    queryKey: queryKeys.record('appointment', appointmentId),
    queryFn: ({ signal }) =>
      sendRequest('get', '/appointments/{appointmentId}', { path: { appointmentId }, signal }),
    staleTime: 0,
  });
}

export function useAvailabilityQuery(patientId: string) {
  return useQuery({
    queryKey: queryKeys.patient(patientId, 'slots'),
    queryFn: ({ signal }) =>
      sendRequest('get', '/patients/{patientId}/slots', { path: { patientId }, signal }),
    // Other patients' bookings send this phone no event.
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });
}

/** The selected slot and its hold, which is released on `clearSlot` and on unmount. */
export function useSlotHold(patientId: string) {
  const heldSlotIdRef = useRef<string | null>(null);
  const hold = useMutation({
    scope: HOLD_SCOPE,
    mutationFn: async (slot: Slot) => {
      const response = await sendRequest('put', HOLD_PATH, {
        path: { patientId, slotId: slot.id },
      });
      heldSlotIdRef.current = slot.id;
      return response;
    },
    onError: () => void invalidatePatientQueries(patientId),
  });
  // A failed release needs no handling, because the hold expires.
  const { mutate: releaseHold } = useMutation({
    scope: HOLD_SCOPE,
    mutationFn: async () => {
      const slotId = heldSlotIdRef.current;
      heldSlotIdRef.current = null;
      if (slotId) await sendRequest('delete', HOLD_PATH, { path: { patientId, slotId } });
    },
  });

  useEffect(() => () => releaseHold(), [releaseHold]);

  function clearSlot() {
    hold.reset();
    releaseHold();
  }

  return {
    slot: hold.isError ? undefined : hold.variables,
    expiresAt: hold.data?.expiresAt,
    isPending: hold.isPending,
    error: hold.error,
    selectSlot: hold.mutate,
    clearSlot,
  };
}

function useAppointmentMutation<Variables = void>(
  patientId: string,
  sendChange: (variables: Variables) => Promise<Appointment>,
) {
  return usePatientMutation(patientId, (variables: Variables) =>
    sendChange(variables).then(cacheAppointment),
  );
}

/** Books a slot, or moves `appointmentId` to it and keeps that appointment's notes. */
export function useBookSlotMutation(patientId: string, appointmentId: string | undefined) {
  return useAppointmentMutation(patientId, (body: { slotId: string; notes: string }) =>
    appointmentId
      ? sendRequest('post', '/appointments/{appointmentId}/reschedule', {
          path: { appointmentId },
          body: { slotId: body.slotId },
        })
      : sendRequest('post', '/patients/{patientId}/appointments', { path: { patientId }, body }),
  );
}

export function useCancelAppointmentMutation({ id: appointmentId, patientId }: Appointment) {
  return useAppointmentMutation(patientId, (reason: string) =>
    sendRequest('post', '/appointments/{appointmentId}/cancel', {
      path: { appointmentId },
      body: { reason },
    }),
  );
}

export function useConfirmAppointmentMutation({
  id: appointmentId,
  patientId,
  start,
}: Appointment) {
  return useAppointmentMutation(patientId, () =>
    sendRequest('post', '/appointments/{appointmentId}/confirm', {
      path: { appointmentId },
      body: { start },
    }),
  );
}

export function useVideoUrlMutation({ id: appointmentId, patientId }: Appointment) {
  return useAppointmentMutation(patientId, (videoUrl: string | null) =>
    sendRequest('put', '/appointments/{appointmentId}/video-url', {
      path: { appointmentId },
      body: { videoUrl },
    }),
  );
}

export function useOutcomeMutation({ id: appointmentId, patientId }: Appointment) {
  return useAppointmentMutation(patientId, (status: Schemas['AppointmentOutcome']['status']) =>
    sendRequest('put', '/appointments/{appointmentId}/outcome', {
      path: { appointmentId },
      body: { status },
    }),
  );
}
