import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { colors } from '@/theme';

import { DividedRows } from './card';
import type { SelectionProps } from './option';
import { Row } from './row';
import { Sheet, type SheetProps } from './sheet';

/** A sheet that closes when one option is chosen. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: SelectionProps<Value> & Omit<SheetProps, 'children'>): ReactNode {
  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    if (selectedValue !== value) onChange(selectedValue);
  }
  return (
    <Sheet {...sheetProps}>
      <DividedRows>
        {options.map((option) => (
          <Row
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            icon={option.icon}
            tone={option.tone}
            title={option.label}
            subtitle={option.description}
            trailing={
              option.value === value ? <CircleCheck color={colors.primary} /> : <Circle color={colors.inputBorder} />
            }
            onPress={() => selectValue(option.value)}
          />
        ))}
      </DividedRows>
    </Sheet>
  );
}
