import { sendRequest } from '../api/client';
import { ApiError } from '../api/errors';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import { createOutbox } from './outbox';

export type Intake = Schemas['IntakeDetailResponse'];
/** Null is a blank. `false` and `0` are answers. */
export type AnswerValue = Schemas['AnswerResponse']['value'];
export type PriorTreatment = Schemas['PriorTreatmentResponse'];

interface AnswerEdit {
  kind: 'answer';
  patientId: string;
  question: Pick<Schemas['IntakeQuestion'], 'id' | 'label' | 'type'>;
  value: AnswerValue;
  updatedAt: string;
}

interface TreatmentEdit {
  kind: 'treatment';
  patientId: string;
  treatment: PriorTreatment;
  isRemoval: boolean;
}

export type IntakeEdit = AnswerEdit | TreatmentEdit;

export function getIntakeKey(patientId: string) {
  return queryKeys.patient(patientId, 'intake');
}

/** Returns the intake as it will be once the server has accepted `edit`. */
export function applyIntakeEdit(intake: Intake, edit: IntakeEdit): Intake {
  if (edit.kind === 'answer') {
    const { question, value, updatedAt } = edit;
    return { ...intake, answers: { ...intake.answers, [question.id]: { value, updatedAt } } };
  }
  const others = intake.priorTreatments.filter(({ id }) => id !== edit.treatment.id);
  const priorTreatments = edit.isRemoval ? others : [...others, edit.treatment];
  priorTreatments.sort((first, second) => second.year - first.year);
  return { ...intake, priorTreatments };
}

/** Writes to the cache before the edit leaves the queue, so that the screen never reverts. */
export async function updateCachedIntake(patientId: string, update: (intake: Intake) => Intake) {
  const queryKey = getIntakeKey(patientId);
  // A response that is in flight may predate the edit, so that fetch is restarted.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Intake>(queryKey, (intake) => intake && update(intake));
  void queryClient.invalidateQueries({ queryKey, refetchType: wasFetching ? 'active' : 'none' });
}

async function sendAnswer(edit: AnswerEdit, signal: AbortSignal): Promise<void> {
  const { patientId, question, value, updatedAt } = edit;
  const { answers, refusals } = await sendRequest('patch', '/patients/{patientId}/intake/answers', {
    path: { patientId },
    body: { answers: [{ questionId: question.id, value, updatedAt }] },
    signal,
  });
  if (refusals[0]) throw new ApiError(422, refusals[0]);
  await updateCachedIntake(patientId, (intake) => ({ ...intake, answers }));
}

async function sendTreatment(edit: TreatmentEdit, signal: AbortSignal): Promise<void> {
  const { id: treatmentId, ...body } = edit.treatment;
  const url = '/patients/{patientId}/prior-treatments/{treatmentId}';
  const path = { patientId: edit.patientId, treatmentId };
  if (edit.isRemoval) await sendRequest('delete', url, { path, signal });
  else await sendRequest('put', url, { path, body, signal });
  await updateCachedIntake(edit.patientId, (intake) => applyIntakeEdit(intake, edit));
}

export const intakeOutbox = createOutbox<IntakeEdit>({
  name: 'intake',
  version: 1,
  async send(edit, { signal }) {
    try {
      await (edit.kind === 'answer' ? sendAnswer(edit, signal) : sendTreatment(edit, signal));
    } catch (error) {
      // A refusal usually means that the form was submitted or replaced in the meantime.
      if (error instanceof ApiError && (error.status === 409 || error.status === 422)) {
        void queryClient.invalidateQueries({ queryKey: getIntakeKey(edit.patientId) });
      }
      throw error;
    }
  },
});
