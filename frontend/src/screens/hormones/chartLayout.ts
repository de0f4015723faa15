/** Positions values on a true time axis and a value axis that starts at zero. */
import { addDays, formatDate } from '../../shared/format/dateTime';

const DAY_MS = 24 * 60 * 60 * 1_000;
/** Each is the size of the value axis's two steps, times a power of ten. */
const STEP_MULTIPLES = [1, 2, 3, 4, 5, 10];
const MIN_LABEL_SPACING = 76;
const MIN_DAYS_FOR_MONTH_LABELS = 150;

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface Sample {
  date: string;
  value: number;
}

function getDayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

function getValueTicks(maxValue: number, isInteger: boolean): [number, number, number] {
  const minStep = Math.max(maxValue / 2, isInteger ? 1 : 0) || 1;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiple = STEP_MULTIPLES.find((candidate) => candidate * magnitude >= minStep) ?? 10;
  const step = Number((multiple * magnitude).toPrecision(1));
  return [0, step, step * 2];
}

/** `samples` is not empty and is sorted by date, earliest first. */
export function layOutChart<Item extends Sample>(
  samples: Item[],
  area: PlotArea,
  isInteger: boolean,
  labelScale = 1,
) {
  const firstDate = samples[0]?.date ?? '';
  const firstDay = getDayNumber(firstDate);
  const dayCount = getDayNumber(samples.at(-1)?.date ?? '') - firstDay;
  const width = area.right - area.left;
  const ticks = getValueTicks(Math.max(...samples.map(({ value }) => value)), isInteger);

  const getX = (dayOffset: number) => area.left + width * (dayCount ? dayOffset / dayCount : 0.5);
  const getY = (value: number) => area.bottom - ((area.bottom - area.top) * value) / ticks[2];

  const labelSpacing = MIN_LABEL_SPACING * labelScale;
  const intervalCount = Math.min(Math.max(Math.floor(width / labelSpacing), 1), dayCount, 3);
  const dateStyle = dayCount >= MIN_DAYS_FOR_MONTH_LABELS ? 'monthYearShort' : 'short';
  const dateTicks = Array.from({ length: intervalCount + 1 }, (_, index) => {
    const dayOffset = Math.round((dayCount * index) / (intervalCount || 1));
    return { x: getX(dayOffset), label: formatDate(addDays(firstDate, dayOffset), dateStyle) };
  });

  return {
    dateTicks,
    valueTicks: ticks.map((value) => ({ y: getY(value), label: String(value) })),
    points: samples.map((sample) => ({
      ...sample,
      x: getX(getDayNumber(sample.date) - firstDay),
      y: getY(sample.value),
    })),
  };
}

/** The horizontal range that is nearer to the point at `index` than to its neighbours. */
export function getTouchRange(points: { x: number }[], index: number, chartWidth: number) {
  const [previous, current, next] = [points[index - 1], points[index], points[index + 1]];
  const left = previous && current ? (previous.x + current.x) / 2 : 0;
  const right = next && current ? (current.x + next.x) / 2 : chartWidth;
  return { left, width: right - left };
}
