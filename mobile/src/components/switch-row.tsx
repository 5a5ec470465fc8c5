import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { Row, type RowProps } from './row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <Row
      {...rowProps}
      accessory={<Switch aria-label={rowProps.title} value={value} onValueChange={onChange} />}
      onPress={() => onChange(!value)}
    />
  );
}
