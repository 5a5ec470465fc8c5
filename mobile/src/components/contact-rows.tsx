import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhoneNumber } from '@/lib/text';

import { CallButton } from './call-button';
import { DividedRows } from './card';
import { Row } from './row';

export function ContactRows({
  person: { name, email, phone },
}: {
  person: { name: string; email: string; phone: string | null };
}): ReactNode {
  const { t } = useTranslation();
  return (
    <DividedRows>
      <Row icon={Mail} tone="neutral" title={t('common.email')} subtitle={email} />
      {phone && (
        <Row
          icon={Smartphone}
          tone="neutral"
          title={t('common.phone')}
          subtitle={formatPhoneNumber(phone)}
          accessory={<CallButton name={name} phone={phone} />}
        />
      )}
    </DividedRows>
  );
}
