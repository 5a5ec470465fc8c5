import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../icon-button';
import { Input } from './input';

interface CountInputProps {
  label: string;
  value: number | undefined;
  maximum?: number;
  isInvalid: boolean;
  onChange: (value: number | undefined) => void;
}

/** A whole number that is typed or stepped. */
export function CountInput({ label, value, maximum = Infinity, isInvalid, onChange }: CountInputProps): ReactNode {
  const { t } = useTranslation();
  const setCount = (count: number): void => onChange(Math.min(Math.max(count, 0), maximum));

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    if (digits === '') onChange(undefined);
    else setCount(Number(digits));
  }

  return (
    <Input
      aria-label={label}
      inputMode="numeric"
      returnKeyType="done"
      value={String(value ?? '')}
      isInvalid={isInvalid}
      accessory={
        <>
          <IconButton
            variant="tonal"
            icon={Minus}
            label={t('common.decrease', { label })}
            onPress={() => setCount((value ?? 0) - 1)}
          />
          <IconButton
            variant="tonal"
            icon={Plus}
            label={t('common.increase', { label })}
            onPress={() => setCount((value ?? 0) + 1)}
          />
        </>
      }
      onChangeText={changeText}
    />
  );
}
