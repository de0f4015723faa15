import { useMutation } from '@tanstack/react-query';
import { invalidatePatientQueries } from '../api/queryClient';

/**
 * A write to one patient's data. It refetches that patient's queries and the cross-patient lists,
 * also after a refusal, which usually means that the screen was out of date.
 */
export function usePatientMutation<Result, Variables = void>(
  patientId: string,
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  return useMutation({
    mutationFn,
    onSettled: () => void invalidatePatientQueries(patientId),
  });
}
