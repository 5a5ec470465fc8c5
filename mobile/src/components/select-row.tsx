import { type ReactNode, useState } from 'react';

import type { SelectionProps } from './option';
import { OptionSheet } from './option-sheet';
import { Row, type RowProps } from './row';

/** A settings row that shows its value and opens a sheet to change it. */
export function SelectRow<Value>({
  options,
  value,
  onChange,
  ...rowProps
}: SelectionProps<Value> & Pick<RowProps, 'title' | 'icon' | 'tone' | 'isLoading'>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        {...rowProps}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={rowProps.title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
