import { z } from 'zod';
import type { Cycle } from '../../shared/hooks/cycles';
import { i18n } from '../../shared/i18n';

export const TYPES = ['IVF', 'ICSI', 'IUI', 'FET', 'egg_freezing', 'other'] as const;
export const STATUSES = ['planned', 'in_progress', 'completed', 'cancelled'] as const;
export const MAX_NOTES_LENGTH = 2_000;

export const cycleSchema = z
  .object({
    type: z.enum(TYPES, i18n.t('cycles.form.typeRequired')),
    status: z.enum(STATUSES),
    startDate: z.string().min(1, i18n.t('cycles.form.startDateRequired')),
    endDate: z.string().transform((date) => date || null),
    notes: z.string().trim(),
  })
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    error: i18n.t('cycles.form.endBeforeStart'),
  });

export type CycleFields = z.input<typeof cycleSchema>;

export function getDefaultFields(cycle: Cycle | undefined): Partial<CycleFields> {
  return {
    type: cycle?.type,
    status: cycle?.status ?? 'planned',
    startDate: cycle?.startDate ?? '',
    endDate: cycle?.endDate ?? '',
    notes: cycle?.notes ?? '',
  };
}
