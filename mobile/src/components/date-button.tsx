import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';

import { useDeviceServices } from '@/device/environment';

import { IconButton } from './icon-button';

interface DateButtonProps {
  label: string;
  date: string;
  maximumDate?: string;
  onChange: (date: string) => void;
}

/** A header button that changes the date that a screen shows. */
export function DateButton({ label, date, maximumDate, onChange }: DateButtonProps): ReactNode {
  const { DateTimePicker } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(selectedDate: string): void {
    setIsOpen(false);
    onChange(selectedDate);
  }

  return (
    <>
      <IconButton icon={CalendarDays} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={date}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
