import { getDateKey } from '../format/dateTime';
import { useTimeDependentText } from './useTimeDependentText';

/** Today's date on the device as `YYYY-MM-DD`, for a screen that stays mounted past midnight. */
export function useToday(): string {
  return useTimeDependentText(() => getDateKey());
}
