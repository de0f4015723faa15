import type { Schemas } from '../../shared/api/types';
import { formatDate } from '../../shared/format/dateTime';
import type { HormoneResult, Unit } from '../../shared/hooks/hormones';
import { i18n } from '../../shared/i18n';

/** The server's conversion of `result` to `unit`, or the value as entered. */
export function getDisplayValue(result: HormoneResult, unit?: Unit): Schemas['DisplayValue'] {
  return result.displayValues.find((displayValue) => displayValue.unit === unit) ?? result;
}

export function formatUnit(unit: Unit, count = 0): string {
  return unit === 'count' ? i18n.t('hormones.follicles', { count }) : unit;
}

/** "15.7 pmol/L", "<0.01 ng/mL" or "11 follicles" */
export function formatResult(result: HormoneResult, unit?: Unit): string {
  const displayValue = getDisplayValue(result, unit);
  return `${displayValue.text} ${formatUnit(displayValue.unit, displayValue.value)}`;
}

/** "3 Jul 2026 · Outside lab" */
export function formatResultOrigin(result: HormoneResult): string {
  return `${formatDate(result.takenOn)} · ${i18n.t(`hormones.sources.${result.source}`)}`;
}
