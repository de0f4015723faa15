import { useMutation, useQuery } from '@tanstack/react-query';
import { sendRequest } from '../api/client';
import { invalidateListQueries } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import { addDays, toZonedMoment } from '../format/dateTime';

export type ScheduleSlot = Schemas['ScheduleSlot'];
export type ScheduleDoctor = Schemas['ScheduleDoctor'];

/** The doctor's slots in the seven days from `weekStart`, a date in the device's time zone. */
export function useScheduleQuery(doctorId: string, weekStart: string) {
  const start = toZonedMoment(weekStart).toISOString();
  const end = toZonedMoment(addDays(weekStart, 7)).toISOString();
  return useQuery({
    queryKey: queryKeys.list('schedule', doctorId, start),
    queryFn: ({ signal }) =>
      sendRequest('get', '/schedule', { query: { doctorId, start, end }, signal }),
  });
}

export function useScheduleDoctorsQuery() {
  return useQuery({
    queryKey: queryKeys.account('scheduleDoctors'),
    queryFn: ({ signal }) => sendRequest('get', '/schedule/doctors', { signal }),
  });
}

function useScheduleMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  return useMutation({ mutationFn, onSettled: () => void invalidateListQueries() });
}

/** Creates a slot, or replaces `slotId`. */
export function useSaveSlotMutation(doctorId: string, slotId: string | undefined) {
  return useScheduleMutation((body: Schemas['SlotDetails']) =>
    slotId
      ? sendRequest('put', '/slots/{slotId}', { path: { slotId }, body })
      : sendRequest('post', '/slots', { body: { ...body, doctorId } }),
  );
}

export function useDeleteSlotMutation() {
  return useScheduleMutation((slotId: string) =>
    sendRequest('delete', '/slots/{slotId}', { path: { slotId } }),
  );
}

export function useCreatePatternMutation() {
  return useScheduleMutation((body: Schemas['SlotPattern']) =>
    sendRequest('post', '/slot-patterns', { body }),
  );
}

export function useClearSlotsMutation() {
  return useScheduleMutation((body: Schemas['SlotRange']) =>
    sendRequest('post', '/schedule/clear', { body }),
  );
}
