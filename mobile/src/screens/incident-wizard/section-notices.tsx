import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/banner';
import { CallButton } from '@/components/call-button';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { useAccount } from '@/hooks/use-account';
import { tones } from '@/theme';

import { RestrictionBanners } from '../incidents/restriction-banners';
import type { SectionProps } from './types';

/** What follows from the answer about abuse, from that section on. A call is offered only once the answer is no. */
export function SectionNotices({ editor: { incident }, form, section }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const userId = useAccount().data?.id;
  const sectionKeys = form.sections.map(({ key }) => key);
  if (sectionKeys.indexOf(section.key) < sectionKeys.indexOf('classification')) return null;

  const isAbuseSuspected = incident.sections.classification?.isAbuseSuspected;
  if (isAbuseSuspected) return <RestrictionBanners childId={incident.childId} />;

  const guardians = form.guardians.filter(({ childId }) => childId === incident.childId);
  if (isAbuseSuspected === undefined) {
    const isOwnChild = guardians.some(({ id }) => id === userId);
    return isOwnChild && <Banner tone="accent" icon={ShieldAlert} message={t('incidents.wizard.ownChild')} />;
  }

  const contacts = guardians.flatMap(({ id, name, phone }) => (phone ? [{ id, name, phone }] : []));
  if (contacts.length === 0 || incident.sections.guardianNotification?.guardianStatus === 'informed') return null;
  return (
    <RowCard style={styles.card}>
      {contacts.map(({ id, name, phone }) => (
        <Row
          key={id}
          title={t('common.call', { name })}
          subtitle={t('incidents.wizard.parentsNotTold')}
          accessory={<CallButton name={name} phone={phone} />}
        />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({ card: { backgroundColor: tones.warning.container } });
