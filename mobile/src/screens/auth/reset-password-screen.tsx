import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { FormScreen } from '@/components/form/form-screen';
import { NewPasswordField } from '@/components/form/password-field';
import { useResetPassword } from '@/hooks/use-auth';
import { resetNavigation } from '@/lib/navigation';

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { token } = useLocalSearchParams<{ token: string }>();
  const resetPassword = useResetPassword();
  const form = useForm({ defaultValues: { password: '' } });
  return (
    <FormScreen
      form={form}
      title={t('auth.chooseNewPassword')}
      submitLabel={t('auth.saveAndSignIn')}
      onSubmit={({ password }) => resetPassword.mutateAsync({ resetToken: token, password }).then(resetNavigation)}
    >
      <Card>
        <NewPasswordField form={form} name="password" label={t('auth.newPassword')} />
      </Card>
    </FormScreen>
  );
}
