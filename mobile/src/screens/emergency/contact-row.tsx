import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmergencyContact } from '@/api/types';
import { Avatar } from '@/components/avatar';
import { CallButton } from '@/components/call-button';
import { Row } from '@/components/row';
import { formatPhoneNumber, joinDetails } from '@/lib/text';

/** Uses no-break spaces, so the number stays on one line. */
export function formatInlinePhone(phone: string | null): string | null {
  return phone && formatPhoneNumber(phone).replace(/ /g, '\u00A0');
}

export function describeContact(t: TFunction, { relation, phone }: EmergencyContact): string {
  return joinDetails(t(`guardians.relations.${relation}`), formatInlinePhone(phone));
}

export function ContactRow({ contact, onPress }: { contact: EmergencyContact; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { name, phone } = contact;
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={describeContact(t, contact)}
      accessory={phone && <CallButton name={name} phone={phone} />}
      onPress={onPress}
    />
  );
}
