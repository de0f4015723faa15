import { getTouchRange, layOutChart } from '../../src/screens/hormones/chartLayout';

const AREA = { left: 0, right: 300, top: 0, bottom: 100 };

function layOutDates(...dates: string[]) {
  const samples = dates.map((date) => ({ date, value: 1 }));
  return layOutChart(samples, AREA, false);
}

test('spaces points by the time between them', () => {
  const { points } = layOutDates('2026-01-01', '2026-01-02', '2026-01-11');

  expect(points.map(({ x }) => x)).toEqual([0, 30, 300]);
});

test('centres values that share one date', () => {
  const { points, dateTicks } = layOutDates('2020-01-01', '2020-01-01');

  expect(points.map(({ x }) => x)).toEqual([150, 150]);
  expect(dateTicks).toEqual([{ x: 150, label: '1\u00a0Jan 2020' }]);
});

test.each([
  [17.8, false, ['0', '10', '20']],
  [0.07, false, ['0', '0.04', '0.08']],
  [0.55, false, ['0', '0.3', '0.6']],
  [0, true, ['0', '1', '2']],
  [3, true, ['0', '2', '4']],
])('a maximum of %d has round value ticks from zero', (value, isInteger, expectedLabels) => {
  const { valueTicks } = layOutChart([{ date: '2026-01-01', value }], AREA, isInteger);

  expect(valueTicks.map(({ label }) => label)).toEqual(expectedLabels);
});

test.each([
  [1, 4],
  [2, 2],
])('a label scale of %d leaves room for %d dates', (labelScale, expectedCount) => {
  const samples = ['2026-01-01', '2026-12-01'].map((date) => ({ date, value: 1 }));

  expect(layOutChart(samples, AREA, false, labelScale).dateTicks).toHaveLength(expectedCount);
});

test('a touch range ends halfway to each neighbour', () => {
  expect(getTouchRange([{ x: 0 }, { x: 40 }, { x: 300 }], 1, 300)).toEqual({
    left: 20,
    width: 150,
  });
});
