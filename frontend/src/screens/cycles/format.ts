import { formatDate, formatDateRange, getDaysFromToday } from '../../shared/format/dateTime';
import type { Cycle } from '../../shared/hooks/cycles';
import { i18n } from '../../shared/i18n';

type CyclePeriod = Pick<Cycle, 'startDate' | 'endDate' | 'status'>;

export function formatCycleType(type: Cycle['type']): string {
  return i18n.t(`cycles.types.${type}`);
}

/** The full name of a type that is shown as an abbreviation. */
export function expandCycleType(type: Cycle['type']): string | undefined {
  const isAbbreviated = type === 'IVF' || type === 'ICSI' || type === 'IUI';
  return isAbbreviated ? i18n.t(`cycles.expansions.${type}`) : undefined;
}

/** Today's day of the cycle, where the start date is day 1. */
export function getCycleDay({ startDate }: Pick<Cycle, 'startDate'>): number {
  return 1 - getDaysFromToday(startDate);
}

export function formatCyclePeriod(cycle: CyclePeriod): string {
  const date = formatDate(cycle.startDate);
  const day = getCycleDay(cycle);
  if (cycle.status === 'in_progress' && day >= 1) return i18n.t('cycles.period.day', { date, day });
  if (cycle.endDate) return formatDateRange(cycle.startDate, cycle.endDate);
  if (cycle.status === 'cancelled') return date;
  const hasStarted = cycle.status !== 'planned' && day >= 1;
  return i18n.t(hasStarted ? 'cycles.period.started' : 'cycles.period.planned', { date });
}
