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

type PickerOptions = Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'>;

interface DateTimeInputProps extends PickerOptions {
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, or an empty string before one is chosen. */
  value: string;
  isInvalid: boolean;
  onChange: (value: string) => void;
}

/** iOS shows `minimumDate` in place of an earlier value, but confirms the value unless the user moves the wheel. */
function getInitialValue(value: string, { mode, minimumDate = '' }: PickerOptions): string {
  if (mode === 'time') return value || getSchoolTime();
  const date = value || getSchoolDate();
  return date < minimumDate ? minimumDate : date;
}

export function DateTimeInput({ label, value, isInvalid, onChange, ...pickerOptions }: DateTimeInputProps): ReactNode {
  const { DateTimePicker } = useDeviceServices();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = pickerOptions.mode === 'date';
  const valueText = value && isDate ? formatDate(value, 'short') : value;

  function confirmValue(selectedValue: string): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={valueText || undefined}
        icon={isDate ? Calendar : Clock}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerOptions}
          title={label}
          value={getInitialValue(value, pickerOptions)}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DateTimeField<Values extends FieldValues>({
  mode,
  minimumDate,
  maximumDate,
  ...fieldProps
}: FieldProps<Values, string> & PickerOptions): ReactNode {
  const { frameProps, ...inputProps } = useField(fieldProps);
  return (
    <FieldFrame {...frameProps}>
      <DateTimeInput
        {...inputProps}
        label={fieldProps.label}
        mode={mode}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
      />
    </FieldFrame>
  );
}
