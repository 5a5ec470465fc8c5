import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/request-error';
import { Card } from '@/components/card';
import { FormScreen } from '@/components/form/form-screen';
import { NewPasswordField } from '@/components/form/password-field';
import { IllustratedCard } from '@/components/illustrated-card';
import { Text } from '@/components/text';
import { useResetPassword } from '@/hooks/use-auth';
import { resetNavigation } from '@/lib/navigation';

import { InvalidLinkScreen } from './invalid-link-screen';

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { token } = useLocalSearchParams<{ token: string }>();
  const resetPassword = useResetPassword();
  const form = useForm({ defaultValues: { password: '' } });

  if (hasErrorCode(resetPassword.error, 'LINK_INVALID')) return <InvalidLinkScreen linkType="reset" />;
  return (
    <FormScreen
      form={form}
      title={t('auth.newPassword')}
      submitLabel={t('auth.saveAndSignIn')}
      onSubmit={({ password }) => resetPassword.mutateAsync({ resetToken: token, password }).then(resetNavigation)}
    >
      <IllustratedCard label={t('auth.resetStep', { stepNumber: 2 })} title={t('auth.chooseNewPassword')}>
        <Text variant="caption" color="onSolidSecondary">
          {t('auth.newPasswordIntroduction')}
        </Text>
      </IllustratedCard>
      <Card>
        <NewPasswordField form={form} name="password" label={t('auth.newPassword')} />
      </Card>
    </FormScreen>
  );
}
