import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { useSetPin } from '@/hooks/use-staff-profile';

export const PIN_DIGIT_COUNT = 4;

const PIN_PATTERN = new RegExp(`^\\d{${PIN_DIGIT_COUNT}}$`);
const PIN_INPUT_PROPS = {
  inputMode: 'numeric',
  autoComplete: 'off',
  secureTextEntry: true,
  maxLength: PIN_DIGIT_COUNT,
} as const;

interface PinSheetProps {
  userId: string;
  subtitle: string;
  onSaved: () => void;
  onClose: () => void;
}

export function PinSheet({ userId, subtitle, onSaved, onClose }: PinSheetProps): ReactNode {
  const { t } = useTranslation();
  const setPin = useSetPin(userId);
  const form = useForm({ defaultValues: { pin: '', repeatedPin: '' } });
  return (
    <FormSheet
      form={form}
      title={t('staff.pin.title')}
      subtitle={subtitle}
      onSubmit={({ pin }) => setPin.mutateAsync(pin).then(onSaved)}
      onClose={onClose}
    >
      <TextField
        {...PIN_INPUT_PROPS}
        form={form}
        name="pin"
        nextName="repeatedPin"
        label={t('staff.pin.newPin')}
        hint={t('staff.pin.hint')}
        validate={(pin) => (PIN_PATTERN.test(pin) ? undefined : 'invalid_pin')}
      />
      <TextField
        {...PIN_INPUT_PROPS}
        form={form}
        name="repeatedPin"
        label={t('staff.pin.repeatPin')}
        validate={(repeatedPin) => (repeatedPin === form.getValues('pin') ? undefined : 'pin_mismatch')}
      />
    </FormSheet>
  );
}
