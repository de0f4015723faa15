import { parseTypedAnswer } from '../../src/screens/intake/schemas';
import { createQuestion } from './support';

const weight = createQuestion('Weight', { type: 'number', min: 0, max: 500 });

test.each([
  ['0', 0],
  [' 58.5 ', 58.5],
  ['58,5', 58.5],
  ['58.', 58],
  ['', null],
])('the text %j is the number %s', (text, value) => {
  expect(parseTypedAnswer(weight, text)).toEqual({ value });
});

test.each([
  ['58 kg', 'Enter a number, using digits only.'],
  ['1e2', 'Enter a number, using digits only.'],
  ['1,000', 'Enter a number, using digits only.'],
  ['-1', 'Enter 0 or more.'],
  ['501', 'Enter 500 or less.'],
])('the text %j is refused with %j', (text, error) => {
  expect(parseTypedAnswer(weight, text)).toEqual({ value: null, error });
});

test('a fraction is refused for a whole number', () => {
  const { error } = parseTypedAnswer({ ...weight, wholeNumber: true }, '1.5');

  expect(error).toBe('Enter a whole number.');
});
