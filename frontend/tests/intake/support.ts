import type { AnswerValue, Intake, Question, Section } from '../../src/shared/hooks/intake';
import { stubRoute } from '../support/api';

export const UPDATED_AT = '2020-01-10T09:00:00Z';

/** The label defaults to the id. */
export function createQuestion(id: string, fields: Partial<Question> = {}): Question {
  return {
    id,
    label: id,
    type: 'text',
    required: false,
    description: null,
    visibleWhen: null,
    options: [],
    exclusiveOptions: [],
    min: null,
    max: null,
    wholeNumber: false,
    allowFutureDate: false,
    textFormat: 'line',
    collectsPriorTreatments: false,
    ...fields,
  };
}

export function createSection(id: string, questions: Question[]): Section {
  return { id, title: id, description: null, visibleWhen: null, questions };
}

export function createAnswers(values: Record<string, AnswerValue>): Intake['answers'] {
  const entries = Object.entries(values);
  return Object.fromEntries(entries.map(([id, value]) => [id, { value, updatedAt: UPDATED_AT }]));
}

/** A draft with one section, `Main`. */
export function createIntake(questions: Question[], fields: Partial<Intake> = {}): Intake {
  return {
    patientId: 'patient-1',
    formVersion: 1,
    sections: [createSection('Main', questions)],
    answers: {},
    priorTreatments: [],
    status: 'draft',
    updatedAt: UPDATED_AT,
    submittedAt: null,
    reviewedAt: null,
    editRequest: null,
    ...fields,
  };
}

/** Serves `intake` and stores the answers that it receives, apart from `refusedIds`. */
export function stubIntake(intake: Intake, refusedIds: string[] = []) {
  const answers = { ...intake.answers };
  const get = stubRoute('get', '/patients/{patientId}/intake', () => ({
    ...intake,
    answers: { ...answers },
  }));
  const save = stubRoute('patch', '/patients/{patientId}/intake/answers', ({ body }) => {
    const { questionId, value, updatedAt } = body.answers[0]!;
    if (refusedIds.includes(questionId)) {
      return { answers, refusals: [{ questionId, code: 'invalid_answer' as const, detail: '' }] };
    }
    answers[questionId] = { value: value as AnswerValue, updatedAt };
    return { answers: { ...answers }, refusals: [] };
  });
  const getSentEdits = () => save.mock.calls.map(([request]) => request.body.answers[0]!);
  const getSentValues = () => getSentEdits().map(({ questionId, value }) => [questionId, value]);
  return { get, save, getSentEdits, getSentValues };
}
