import fixture from '../../../backend/tests/intake/visibility_cases.json';
import { getProgress, getVisibleSections } from '../../src/screens/intake/visibility';
import type { AnswerValue, Section } from '../../src/shared/hooks/intake';
import { createAnswers } from './support';

// The server's tests read the same file. It omits the fields that have their default value.
const sections = fixture.sections as Section[];

test.each(fixture.cases)('$name', ({ values, visibleIds, missingIds, percent }) => {
  const answers = createAnswers(values as Record<string, AnswerValue>);

  const visibleSections = getVisibleSections({ sections, answers });

  const questions = visibleSections.flatMap((section) => section.questions);
  expect(questions.map(({ id }) => id)).toEqual(visibleIds);
  expect(getProgress(visibleSections, answers)).toMatchObject({ missingIds, percent });
});

test('a section without a visible question is left out', () => {
  expect(getVisibleSections({ sections, answers: {} }).map(({ id }) => id)).toEqual(['first']);
});

test('a form without required questions is complete', () => {
  expect(getProgress([], {}).percent).toBe(100);
});
