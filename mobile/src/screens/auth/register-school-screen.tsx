import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { EmailField, NameField } from '@/components/form/contact-fields';
import { FormScreen } from '@/components/form/form-screen';
import { NewPasswordField } from '@/components/form/password-field';
import { useRegisterSchool } from '@/hooks/use-auth';
import { useInterfaceLanguage } from '@/hooks/use-language';

import { PrivacyNoticeLink } from '../privacy/privacy-notice-link';

export function RegisterSchoolScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const registerSchool = useRegisterSchool();
  const form = useForm({ defaultValues: { schoolName: '', name: '', email: '', password: '' } });
  return (
    <FormScreen
      form={form}
      title={t('auth.registerSchool')}
      submitLabel={t('auth.startTrial')}
      onSubmit={(values) => registerSchool.mutateAsync({ ...values, language })}
    >
      <Banner tone="success" icon={Sparkles} title={t('auth.trialOffer')} message={t('auth.trialDetails')} />
      <Card>
        <NameField form={form} name="schoolName" nextName="name" label={t('settings.schoolName')} />
        <NameField
          form={form}
          name="name"
          nextName="email"
          label={t('common.fullName')}
          hint={t('auth.principalHint')}
          autoComplete="name"
        />
        <EmailField form={form} name="email" nextName="password" textContentType="username" />
        <NewPasswordField form={form} name="password" label={t('auth.password')} />
      </Card>
      <PrivacyNoticeLink />
    </FormScreen>
  );
}
