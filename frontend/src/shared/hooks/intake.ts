import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { sendRequest } from '../api/client';
import { ApiError } from '../api/errors';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { getServerTime } from '../api/serverClock';
import type { Schemas } from '../api/types';
import {
  applyIntakeEdit,
  getIntakeKey,
  intakeOutbox,
  updateCachedIntake,
  type AnswerValue,
  type Intake,
  type IntakeEdit,
  type PriorTreatment,
} from '../offline/intakeOutbox';
import type { OutboxItem } from '../offline/outbox';
import { usePatientMutation } from './usePatientMutation';

export type { AnswerValue, Intake, IntakeEdit, PriorTreatment };
export type Question = Schemas['IntakeQuestion'];
export type Section = Schemas['IntakeSection'];

export function useIntakeQuery(patientId: string, { enabled = true } = {}) {
  return useQuery({
    enabled,
    queryKey: getIntakeKey(patientId),
    queryFn: ({ signal }) =>
      sendRequest('get', '/patients/{patientId}/intake', { path: { patientId }, signal }),
  });
}

/** The treatments that the patient listed in the questionnaire, latest year first. */
export function usePriorTreatmentsQuery(patientId: string) {
  return useQuery({
    queryKey: queryKeys.patient(patientId, 'priorTreatments'),
    queryFn: ({ signal }) =>
      sendRequest('get', '/patients/{patientId}/prior-treatments', { path: { patientId }, signal }),
  });
}

function isUnsent(item: OutboxItem<IntakeEdit>): boolean {
  return item.status !== 'refused';
}

/** Returns a draft with the queued edits applied. A submission stays as the server has it. */
export function applyUnsentEdits(intake: Intake, items: OutboxItem<IntakeEdit>[]): Intake {
  if (intake.status === 'submitted') return intake;
  return items
    .filter(isUnsent)
    .reduce((draft, item) => applyIntakeEdit(draft, item.payload), intake);
}

export const useIntakeEdits = intakeOutbox.useItems;
export const retryIntakeEdit = intakeOutbox.retry;
export const discardIntakeEdit = intakeOutbox.discard;

function getEditTarget(edit: IntakeEdit): string {
  return edit.kind === 'answer' ? edit.question.id : edit.treatment.id;
}

/** Replaces a queued edit of the same target. Item ids are stored unencrypted, hence random. */
function enqueueEdit(edit: IntakeEdit): Promise<void> {
  const queuedItem = intakeOutbox
    .getItems()
    .find(({ payload }) => getEditTarget(payload) === getEditTarget(edit));
  return intakeOutbox.enqueue(queuedItem?.id ?? randomUUID(), edit);
}

/** An edit must be newer than the answer that it replaces, also after the clock went back. */
function getEditTime(patientId: string, questionId: string): string {
  const intake = queryClient.getQueryData<Intake>(getIntakeKey(patientId));
  const answer = intake && applyUnsentEdits(intake, intakeOutbox.getItems()).answers[questionId];
  const previousTime = Date.parse(answer?.updatedAt ?? '') || 0;
  return new Date(Math.max(getServerTime(), previousTime + 1)).toISOString();
}

export function enqueueAnswer(patientId: string, question: Question, value: AnswerValue) {
  const { id, label, type } = question;
  const updatedAt = getEditTime(patientId, id);
  return enqueueEdit({
    kind: 'answer',
    patientId,
    question: { id, label, type },
    value,
    updatedAt,
  });
}

export function enqueueTreatment(patientId: string, treatment: PriorTreatment) {
  return enqueueEdit({ kind: 'treatment', patientId, treatment, isRemoval: false });
}

export function enqueueTreatmentRemoval(patientId: string, treatment: PriorTreatment) {
  return enqueueEdit({ kind: 'treatment', patientId, treatment, isRemoval: true });
}

/** Sends the queued edits first, and does not submit while one of them is unsent. */
export function useSubmitIntakeMutation(patientId: string) {
  return usePatientMutation(patientId, async () => {
    const queuedIds = intakeOutbox
      .getItems()
      .filter(isUnsent)
      .map(({ id }) => id);
    await intakeOutbox.flush();
    const failedItem = intakeOutbox.getItems().find(({ id }) => queuedIds.includes(id));
    if (failedItem) throw new ApiError(null, { code: failedItem.errorCode ?? 'offline' });

    const intake = await sendRequest('post', '/patients/{patientId}/intake/submit', {
      path: { patientId },
    });
    await updateCachedIntake(patientId, () => intake);
  });
}

export function useReviewIntakeMutation(patientId: string) {
  return usePatientMutation(patientId, () =>
    sendRequest('post', '/patients/{patientId}/intake/review', { path: { patientId } }),
  );
}

export function useRequestEditMutation(patientId: string) {
  return usePatientMutation(patientId, (reason: string) =>
    sendRequest('post', '/patients/{patientId}/intake/edit-requests', {
      path: { patientId },
      body: { reason },
    }),
  );
}

export function useApproveEditMutation(patientId: string, editRequestId: string) {
  return usePatientMutation(patientId, () =>
    sendRequest('post', '/patients/{patientId}/intake/edit-requests/{editRequestId}/approve', {
      path: { patientId, editRequestId },
    }),
  );
}

export function useDeclineEditMutation(patientId: string, editRequestId: string) {
  return usePatientMutation(patientId, (reason: string) =>
    sendRequest('post', '/patients/{patientId}/intake/edit-requests/{editRequestId}/decline', {
      path: { patientId, editRequestId },
      body: { reason },
    }),
  );
}
