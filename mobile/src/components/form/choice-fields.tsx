import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { Option } from '../option';
import { OptionSheet } from '../option-sheet';
import { SegmentedControl } from '../segmented-control';
import { SwitchRow } from '../switch-row';
import { FieldFrame } from './field-frame';
import { PickerButton } from './picker-button';
import { type FieldProps, useField } from './use-field';

interface ChoiceFieldProps<Values extends FieldValues, Value> extends FieldProps<Values, Value> {
  options: Option<Value>[];
}

/** Shows every option. For a long list, use `SelectField`. */
export function ChoiceField<Values extends FieldValues, Value>({
  options,
  onSelect,
  ...fieldProps
}: ChoiceFieldProps<Values, Value> & { onSelect?: (value: Value) => void }): ReactNode {
  const { value, onChange, frameProps } = useField(fieldProps);
  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    onSelect?.(selectedValue);
  }
  return (
    <FieldFrame {...frameProps}>
      <SegmentedControl label={fieldProps.label} options={options} value={value} onChange={selectValue} />
    </FieldFrame>
  );
}

export function SelectField<Values extends FieldValues, Value>({
  options,
  ...fieldProps
}: ChoiceFieldProps<Values, Value>): ReactNode {
  const { value, onChange, isInvalid, frameProps } = useField(fieldProps);
  const [isOpen, setIsOpen] = useState(false);
  const { label } = fieldProps;
  return (
    <FieldFrame {...frameProps}>
      <PickerButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        icon={ChevronDown}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues>(fieldProps: FieldProps<Values, boolean>): ReactNode {
  const { value, onChange } = useField(fieldProps);
  return <SwitchRow title={fieldProps.label} subtitle={fieldProps.hint} value={value} onChange={onChange} />;
}
