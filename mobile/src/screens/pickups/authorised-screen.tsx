import Check from 'lucide-react-native/icons/check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import IdCard from 'lucide-react-native/icons/id-card';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LoggedPickup } from '@/api/types';
import { Avatar } from '@/components/avatar';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card, RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { SectionHeading } from '@/components/section-heading';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { formatFullName } from '@/lib/names';
import { joinDetails } from '@/lib/text';
import { colors, radii, spacing } from '@/theme';

import { ChildThumbnail } from '../children/child-thumbnail';
import { CustodyNoteBanner } from '../emergency/custody-note';
import { confirmVoid } from './confirm-void';
import { describePickup, getPickupTime } from './pickup-text';
import { ScanHeader } from './scan-header';

function PersonCard({ person: { name, relation, photoUrl, idNumberSuffix } }: Pick<LoggedPickup, 'person'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.ring}>
        <Avatar name={name} photoUrl={photoUrl} size={photoUrl ? 'extraLarge' : 'large'} />
      </View>
      <Tag tone="success" icon={ShieldCheck} label={t('pickups.authorised')} />
      <Text role="heading" variant="title" isCentered>
        {name}
      </Text>
      <Text color="textSecondary" isCentered>
        {joinDetails(
          relation !== 'other' && t(`guardians.relations.${relation}`),
          idNumberSuffix && t('pickups.idEndsIn', { idNumberSuffix }),
        )}
      </Text>
    </Card>
  );
}

interface AuthorisedScreenProps {
  pickup: LoggedPickup;
  onDone: () => void;
  onVoid: () => void;
  onClose: () => void;
}

/** The child's name and the warnings come before the person, so they are read without scrolling. */
export function AuthorisedScreen({ pickup, onDone, onVoid, onClose }: AuthorisedScreenProps): ReactNode {
  const { t } = useTranslation();
  const { person, child, custodyNote, earlierPickup } = pickup;
  const footer = (
    <>
      <Button icon={Check} label={t('common.done')} onPress={onDone} />
      <Button variant="secondary" label={t('pickups.void.label')} onPress={() => confirmVoid(onVoid)} />
    </>
  );
  return (
    <Screen header={<ScanHeader subtitle={formatFullName(child)} onClose={onClose} />} footer={footer}>
      <ScrollBody>
        {custodyNote && <CustodyNoteBanner text={custodyNote} />}
        {pickup.hasVoidedPickup && <Banner tone="error" icon={ShieldAlert} message={t('pickups.voidedEarlier')} />}
        {earlierPickup && (
          <Banner
            tone="warning"
            icon={DoorOpen}
            title={t('pickups.earlierToday')}
            message={describePickup(t, earlierPickup)}
          />
        )}
        {!person.photoUrl && <Banner tone="warning" icon={IdCard} message={t('pickups.noPhoto')} />}
        <PersonCard person={person} />
        <SectionHeading title={t('pickups.collecting')} />
        <RowCard>
          <Row
            leading={<ChildThumbnail child={child} />}
            title={formatFullName(child)}
            subtitle={joinDetails(child.className, t('pickups.loggedAt', { time: getPickupTime(pickup) }))}
          />
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.tiny, paddingVertical: spacing.page },
  ring: { marginBottom: spacing.tiny, borderRadius: radii.round, borderWidth: 4, borderColor: colors.success },
});
