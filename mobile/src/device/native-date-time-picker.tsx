import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';

import type { DateTimePickerProps } from './device-services';

export function NativeDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  // Parsing and formatting both use the phone's time zone, so the value that the user sees is the one returned.
  const [selectedDate, setSelectedDate] = useState(() => parseISO(mode === 'date' ? value : `2000-01-01T${value}`));
  const confirmDate = (date: Date): void => onConfirm(format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));
  const pickerProps = {
    mode,
    value: selectedDate,
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        is24Hour
        onValueChange={(_event, date) => confirmDate(date)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        {...pickerProps}
        display="spinner"
        themeVariant="light"
        locale={`${i18n.language}-ZA`}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <Button label={t('common.done')} onPress={() => confirmDate(selectedDate)} />
    </Sheet>
  );
}
