import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../icon-button';
import { TextField, type TextFieldProps } from './text-field';

const MIN_PASSWORD_LENGTH = 8;

export function PasswordField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon={Lock}
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          variant="plain"
          tone="neutral"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <PasswordField
      autoComplete="new-password"
      hint={t('auth.passwordHint')}
      validate={(password) => (password.length < MIN_PASSWORD_LENGTH ? 'password_too_short' : undefined)}
      {...props}
    />
  );
}
