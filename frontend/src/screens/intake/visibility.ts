/**
 * Which questions a patient sees, and how far they are. The server has the same rules, and both
 * are tested with backend/tests/intake/visibility_cases.json.
 */
import type { AnswerValue, Intake, Question, Section } from '../../shared/hooks/intake';

type Answers = Intake['answers'];

export function getAnswerValue(answers: Answers, questionId: string): AnswerValue {
  return answers[questionId]?.value ?? null;
}

/** Returns the sections that have a visible question, with only those questions. */
export function getVisibleSections({ sections, answers }: Pick<Intake, 'sections' | 'answers'>) {
  const visibleIds = new Set<string>();

  // A hidden question's answer satisfies no condition, so hiding cascades.
  function isVisible({ visibleWhen }: Section | Question): boolean {
    if (!visibleWhen) return true;
    if (!visibleIds.has(visibleWhen.questionId)) return false;
    const choices = [getAnswerValue(answers, visibleWhen.questionId)].flat();
    return visibleWhen.values.some((value) => choices.includes(value));
  }

  const visibleSections: Section[] = [];
  for (const section of sections) {
    if (!isVisible(section)) continue;
    for (const question of section.questions) {
      if (isVisible(question)) visibleIds.add(question.id);
    }
    const questions = section.questions.filter(({ id }) => visibleIds.has(id));
    if (questions.length > 0) visibleSections.push({ ...section, questions });
  }
  return visibleSections;
}

/** Counts the required questions of `visibleSections`. `percent` is rounded down. */
export function getProgress(visibleSections: Section[], answers: Answers) {
  const requiredIds = visibleSections
    .flatMap((section) => section.questions)
    .filter((question) => question.required)
    .map((question) => question.id);
  const missingIds = requiredIds.filter((id) => getAnswerValue(answers, id) === null);
  const requiredCount = requiredIds.length;
  const answeredCount = requiredCount - missingIds.length;
  const percent = requiredCount === 0 ? 100 : Math.floor((100 * answeredCount) / requiredCount);
  return { missingIds, requiredCount, answeredCount, percent };
}
