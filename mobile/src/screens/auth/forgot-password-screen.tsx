import { useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { EmailField } from '@/components/form/contact-fields';
import { FormScreen } from '@/components/form/form-screen';
import { IllustratedCard } from '@/components/illustrated-card';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { MessageState } from '@/components/states/message-state';
import { Text } from '@/components/text';
import { useRequestPasswordReset } from '@/hooks/use-auth';
import { navigateBack } from '@/lib/navigation';

export function ForgotPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ email?: string }>();
  const requestReset = useRequestPasswordReset();
  const form = useForm({ defaultValues: { email: params.email ?? '' } });

  if (requestReset.isSuccess) {
    return (
      <Screen>
        <ScrollBody>
          <MessageState
            icon={MailCheck}
            tone="success"
            title={t('auth.resetSentTitle')}
            message={t('auth.resetSentMessage', { email: requestReset.variables })}
            action={{ label: t('auth.backToSignIn'), onPress: navigateBack }}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <FormScreen
      form={form}
      title={t('auth.forgotPassword')}
      submitLabel={t('auth.sendResetLink')}
      onSubmit={({ email }) => requestReset.mutateAsync(email)}
    >
      <IllustratedCard label={t('auth.resetStep', { stepNumber: 1 })} title={t('auth.getResetLink')}>
        <Text variant="caption" color="onSolidSecondary">
          {t('auth.resetIntroduction')}
        </Text>
      </IllustratedCard>
      <Card>
        <EmailField form={form} name="email" />
      </Card>
    </FormScreen>
  );
}
