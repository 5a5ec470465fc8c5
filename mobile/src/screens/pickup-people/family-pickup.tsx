import DoorOpen from 'lucide-react-native/icons/door-open';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FamilyChild } from '@/api/types';
import { Banner } from '@/components/banner';
import { TabHeader } from '@/components/screen/header';
import { ScrollBody } from '@/components/screen/scroll-body';
import { MessageState } from '@/components/states/message-state';
import { useCurrentTime } from '@/hooks/use-current-time';
import { refetchActiveQueries } from '@/hooks/use-screen-query';
import { getSchoolDate } from '@/lib/clock';

import { FamilyChildScreen } from '../family/family-child-screen';
import { FamilyScreen } from '../family/family-screen';
import { describePickup } from '../pickups/pickup-text';
import { CodeCard } from './code-card';
import { PickupPeopleSection } from './people-section';

function CollectedBanner({ child: { attendance } }: { child: FamilyChild }): ReactNode {
  const { t } = useTranslation();
  const today = getSchoolDate(useCurrentTime());
  if (!attendance.pickup || attendance.date !== today) return null;
  return <Banner tone="success" icon={DoorOpen} message={describePickup(t, attendance.pickup)} />;
}

/** The code comes with the Home response, so it opens offline. */
function OwnCode({ child: { ownPickupPerson: person, firstName: name } }: { child: FamilyChild }): ReactNode {
  const { t } = useTranslation();
  if (person?.isActive && person.qrToken) {
    return <CodeCard qrToken={person.qrToken} name={person.name} caption={t('pickupPeople.ownCodeHint', { name })} />;
  }
  return (
    <MessageState
      icon={ShieldOff}
      tone="warning"
      title={t('pickupPeople.noCodeTitle', { name })}
      message={t('pickupPeople.noCodeMessage')}
    />
  );
}

export function FamilyPickupTab({ child }: { child: FamilyChild }): ReactNode {
  return (
    <ScrollBody onRefresh={refetchActiveQueries}>
      <CollectedBanner child={child} />
      <PickupPeopleSection child={child} />
    </ScrollBody>
  );
}

/** The target of a guardian's pickup notification. */
export function FamilyPickupScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FamilyChildScreen title={t('pickups.title')}>{(child) => <FamilyPickupTab child={child} />}</FamilyChildScreen>
  );
}

export function OwnCodeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FamilyScreen header={<TabHeader title={t('pickups.title')} />} skeleton="profile">
      {(child) => (
        <ScrollBody onRefresh={refetchActiveQueries}>
          {child.status === 'active' && <OwnCode child={child} />}
          <CollectedBanner child={child} />
          <PickupPeopleSection child={child} />
        </ScrollBody>
      )}
    </FamilyScreen>
  );
}
