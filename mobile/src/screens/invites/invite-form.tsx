import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NewInvite } from '@/api/types';
import { Card } from '@/components/card';
import { ChoiceField } from '@/components/form/choice-fields';
import { EmailField, NameField, PhoneField } from '@/components/form/contact-fields';
import { FormScreen } from '@/components/form/form-screen';
import { useCreateInvite } from '@/hooks/use-invites';
import { LANGUAGE_OPTIONS } from '@/i18n/i18n';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/store/toast';

import { InviteSentSheet } from './invite-sent-sheet';

interface InviteFormProps {
  title: string;
  subtitle?: string;
  defaultValues: Omit<NewInvite, 'name' | 'email'>;
  renderRoleFields: (form: UseFormReturn<NewInvite>) => ReactNode;
}

export function InviteForm({ title, subtitle, defaultValues, renderRoleFields }: InviteFormProps): ReactNode {
  const { t } = useTranslation();
  const createInvite = useCreateInvite();
  const form = useForm<NewInvite>({ defaultValues: { name: '', email: '', phone: '', ...defaultValues } });

  async function sendInvite(values: NewInvite): Promise<void> {
    const { inviteUrl } = await createInvite.mutateAsync(values);
    if (inviteUrl) return;
    showToast(t('invites.existingAccount', { email: values.email }));
    navigateBack();
  }

  return (
    <FormScreen form={form} title={title} subtitle={subtitle} submitLabel={t('invites.send')} onSubmit={sendInvite}>
      <Card>
        <NameField form={form} name="name" nextName="email" label={t('common.fullName')} />
        <EmailField form={form} name="email" nextName="phone" autoComplete="off" />
        <PhoneField form={form} name="phone" autoComplete="off" isOptional />
        <ChoiceField form={form} name="language" label={t('common.language')} options={LANGUAGE_OPTIONS} />
        {renderRoleFields(form)}
      </Card>
      {createInvite.data?.inviteUrl && (
        <InviteSentSheet
          invitee={createInvite.variables}
          inviteUrl={createInvite.data.inviteUrl}
          onClose={navigateBack}
        />
      )}
    </FormScreen>
  );
}
