import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useAdapters, type DateTimePickerProps } from '../shared/adapters';
import { useActivityStore } from '../shared/stores/activity';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Stack } from './Stack';

interface DateTimePickerModalProps extends Omit<DateTimePickerProps, 'accessibilityLabel'> {
  title: string;
}

/** The system picker: Android's own dialog, or the inline wheel in a sheet with Done. */
export function DateTimePickerModal({ title, ...pickerProps }: DateTimePickerModalProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const isLocked = useActivityStore((state) => state.isLocked);
  const [draft, setDraft] = useState(pickerProps.value);

  if (Platform.OS === 'android') {
    // The dialog would show its date above the lock screen.
    return isLocked ? null : <DateTimePicker {...pickerProps} accessibilityLabel={title} />;
  }

  function confirmDraft() {
    pickerProps.onChange(draft);
    pickerProps.onClose();
  }

  return (
    <BottomSheet
      visible
      title={title}
      onClose={pickerProps.onClose}
      footer={<Button label={t('common.actions.done')} onPress={confirmDraft} />}
    >
      <Stack align="center">
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={title}
          value={draft}
          onChange={setDraft}
        />
      </Stack>
    </BottomSheet>
  );
}
