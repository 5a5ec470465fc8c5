import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PasswordChange } from '@/api/types';
import { Card } from '@/components/card';
import { FormScreen } from '@/components/form/form-screen';
import { NewPasswordField, PasswordField } from '@/components/form/password-field';
import { Text } from '@/components/text';
import { useChangePassword } from '@/hooks/use-account';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/store/toast';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const changePassword = useChangePassword();
  const form = useForm<PasswordChange>({ defaultValues: { currentPassword: '', password: '' } });

  async function savePassword(values: PasswordChange): Promise<void> {
    await changePassword.mutateAsync(values);
    showToast(t('account.passwordChanged'));
    navigateBack();
  }

  return (
    <FormScreen form={form} title={t('account.changePassword')} onSubmit={savePassword}>
      <Card>
        <Text color="textSecondary">{t('account.passwordIntroduction')}</Text>
        <PasswordField form={form} name="currentPassword" nextName="password" label={t('account.currentPassword')} />
        <NewPasswordField form={form} name="password" label={t('auth.newPassword')} />
      </Card>
    </FormScreen>
  );
}
