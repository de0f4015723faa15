import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, getDateKey } from '../shared/format/dateTime';
import { DateTimePickerModal } from './DateTimePickerModal';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export interface DateFieldProps extends FieldProps {
  /** All dates are `YYYY-MM-DD`. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** Offers a button that empties an optional date. */
  onClear?: () => void;
  minimumDate?: string;
  maximumDate?: string;
  disabled?: boolean;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-blank-outline"
        displayValue={value ? formatDate(value, 'long') : undefined}
        placeholder={t('common.fields.chooseDate')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePickerModal
          mode="date"
          title={fieldProps.label}
          value={clampDate(value || getDateKey(), minimumDate, maximumDate)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function clampDate(date: string, minimumDate = date, maximumDate = date): string {
  if (date < minimumDate) return minimumDate;
  return date > maximumDate ? maximumDate : date;
}
