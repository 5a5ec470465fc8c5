import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EmergencyContact, EmergencyProfile } from '@/api/types';
import { Banner } from '@/components/banner';
import { CallButton } from '@/components/call-button';
import { SpaceBetween } from '@/components/layout';
import { Row } from '@/components/row';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { formatFullName } from '@/lib/names';
import { spacing } from '@/theme';

import { ChildThumbnail } from '../children/child-thumbnail';
import { describeContact } from './contact-row';

/** Aligns a contact with the child's name, past the avatar. */
const CONTACT_INDENT = 54;

function ContactLine({ contact }: { contact: EmergencyContact }): ReactNode {
  const { t } = useTranslation();
  if (!contact.phone) return null;
  return (
    <SpaceBetween>
      <View style={styles.contact}>
        <Text variant="label">{contact.name}</Text>
        <Text variant="caption" color="textSecondary">
          {describeContact(t, contact)}
        </Text>
      </View>
      <CallButton name={contact.name} phone={contact.phone} />
    </SpaceBetween>
  );
}

export function EmergencyListRow({ profile }: { profile: EmergencyProfile }): ReactNode {
  const { t } = useTranslation();
  const { id, allergies, conditions, custodyNote } = profile;
  const contacts = [...profile.guardians, ...profile.contacts];
  return (
    <>
      <Row
        leading={<ChildThumbnail child={profile} />}
        title={formatFullName(profile)}
        onPress={() => router.push(`/children/${id}?tab=emergency`)}
      >
        {custodyNote && <Tag tone="error" icon={Scale} label={t('emergency.custodyNote')} />}
      </Row>
      <View style={styles.details}>
        {allergies && <Banner tone="error" icon={TriangleAlert} title={t('children.allergies')} message={allergies} />}
        {conditions && <Banner tone="warning" icon={HeartPulse} message={conditions} />}
        {contacts.every(({ phone }) => !phone) && (
          <Banner tone="neutral" icon={PhoneOff} message={t('emergency.noPhone')} />
        )}
        {contacts.map((contact) => (
          <ContactLine key={contact.id} contact={contact} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.small, marginTop: -spacing.tiny, paddingBottom: spacing.gap },
  contact: { flex: 1, paddingLeft: CONTACT_INDENT },
});
