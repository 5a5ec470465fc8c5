import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './text-field';

const EMAIL_PATTERN = /^\S+@\S+\.\S+$/;

export function EmailField<Values extends FieldValues>(props: Omit<TextFieldProps<Values>, 'label'>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('common.email')}
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      validate={(email) => (EMAIL_PATTERN.test(email.trim()) ? undefined : 'invalid_email')}
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues>(props: Omit<TextFieldProps<Values>, 'label'>): ReactNode {
  const { t } = useTranslation();
  return <TextField label={t('common.phone')} icon={Phone} inputMode="tel" autoComplete="tel" {...props} />;
}

export function IdNumberField<Values extends FieldValues>(props: Omit<TextFieldProps<Values>, 'label'>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('children.idNumber')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      isOptional
      {...props}
    />
  );
}

export function NameField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return <TextField autoCapitalize="words" autoCorrect={false} autoComplete="off" {...props} />;
}
