import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWallTime } from '../shared/format/dateTime';
import { DateTimePickerModal } from './DateTimePickerModal';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

const INITIAL_TIME = '09:00';

export interface TimeFieldProps extends FieldProps {
  /** Wall time as `HH:mm`. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  disabled?: boolean;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="clock-outline"
        displayValue={value ? formatWallTime(value) : undefined}
        placeholder={t('common.fields.chooseTime')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePickerModal
          mode="time"
          title={fieldProps.label}
          value={value || INITIAL_TIME}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
