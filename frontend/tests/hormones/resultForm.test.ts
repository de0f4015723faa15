import { getDefaultFields, resultSchema } from '../../src/screens/hormones/resultForm';
import type { ResultFields } from '../../src/screens/hormones/resultForm';
import { createResult } from './factories';

const AFC = { marker: 'AFC', unit: 'count' } as const;

function parseFields(fields: Partial<ResultFields>) {
  const valid = { ...getDefaultFields('AMH'), value: '1', unit: 'ng/mL', takenOn: '2026-07-03' };
  return resultSchema.safeParse({ ...valid, ...fields });
}

test.each<[Partial<ResultFields>, string]>([
  [{ value: '1,2' }, '1.2'],
  [{ value: ' 15.0 ' }, '15.0'],
  [{ ...AFC, value: '0' }, '0'],
  [{ ...AFC, value: '100' }, '100'],
])('accepts %j as %s', (fields, expectedValue) => {
  expect(parseFields(fields).data?.value).toBe(expectedValue);
});

test.each<[Partial<ResultFields>, string]>([
  [{ value: '' }, 'value'],
  [{ value: '0' }, 'value'],
  [{ value: '-1' }, 'value'],
  [{ value: '1.2345' }, 'value'],
  [{ value: '1001' }, 'value'],
  [{ ...AFC, value: '12.5' }, 'value'],
  [{ ...AFC, value: '101' }, 'value'],
  [{ ...AFC, value: '0', comparator: '<' }, 'value'],
  [{ unit: getDefaultFields('AMH').unit }, 'unit'],
  [{ takenOn: '2999-01-01' }, 'takenOn'],
])('refuses %j in the %s field', (fields, expectedField) => {
  expect(parseFields(fields).error?.issues.map(({ path }) => path)).toEqual([[expectedField]]);
});

test('editing starts from the value as entered', () => {
  expect(getDefaultFields('AMH', createResult())).toMatchObject({
    comparator: '<',
    value: '0.01',
    unit: 'ng/mL',
  });
});
