import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { DateTimePickerProps } from '@/device/device-services';
import { useDeviceServices } from '@/device/environment';
import { useFormatters } from '@/hooks/use-language';
import { getSchoolDate, getSchoolTime } from '@/lib/clock';

import { FieldFrame } from './field-frame';
import { PickerButton } from './picker-button';
import { type FieldProps, useField } from './use-field';

type DateTimeFieldProps<Values extends FieldValues> = FieldProps<Values, string> &
  Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'>;

/** The value is `YYYY-MM-DD` or `HH:mm`, or an empty string before one is chosen. */
export function DateTimeField<Values extends FieldValues>({
  mode,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateTimeFieldProps<Values>): ReactNode {
  const { DateTimePicker } = useDeviceServices();
  const { formatDate } = useFormatters();
  const { value, onChange, isInvalid, frameProps } = useField(fieldProps);
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const valueText = value && isDate ? formatDate(value, 'short') : value;

  function confirmValue(selectedValue: string): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <FieldFrame {...frameProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={valueText || undefined}
        icon={isDate ? Calendar : Clock}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={value || (isDate ? getSchoolDate() : getSchoolTime())}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
