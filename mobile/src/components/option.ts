import type { IconAppearance } from './icon-tile';

export interface Option<Value> extends Partial<IconAppearance> {
  value: Value;
  label: string;
  description?: string;
}

export interface SelectionProps<Value> {
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
