import { Text } from '../../components/Text';
import type { HormoneResult, Unit } from '../../shared/hooks/hormones';
import { formatUnit, getDisplayValue } from './format';

/** A result as a large number with its unit. `unit` defaults to the entered one. */
export function ResultValue({ result, unit }: { result: HormoneResult; unit?: Unit }) {
  const displayValue = getDisplayValue(result, unit);
  return (
    <Text variant="display">
      {displayValue.text}
      <Text color="textMuted">{` ${formatUnit(displayValue.unit, displayValue.value)}`}</Text>
    </Text>
  );
}
