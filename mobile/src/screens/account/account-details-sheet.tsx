import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/types';
import { NameField, PhoneField } from '@/components/form/contact-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useUpdateAccount } from '@/hooks/use-account';
import { formatPhoneNumber } from '@/lib/text';

export function AccountDetailsSheet({ account, onClose }: { account: Account; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const updateAccount = useUpdateAccount();
  const form = useForm({ defaultValues: { name: account.name, phone: formatPhoneNumber(account.phone ?? '') } });
  return (
    <FormSheet form={form} title={t('account.details')} onSubmit={updateAccount.mutateAsync} onClose={onClose}>
      <NameField form={form} name="name" nextName="phone" label={t('common.fullName')} autoComplete="name" />
      <PhoneField form={form} name="phone" hint={t('account.phoneHint')} isOptional />
    </FormSheet>
  );
}
