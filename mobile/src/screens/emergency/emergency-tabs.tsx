import type { ReactNode } from 'react';

import type { ChildSummary } from '@/api/types';
import { ScrollBody } from '@/components/screen/scroll-body';
import { QuerySection } from '@/components/states/query-content';
import { useEmergencyProfile } from '@/hooks/use-emergency';
import { refetchActiveQueries } from '@/hooks/use-screen-query';

import { ContactsSection } from './contacts-section';
import { CustodyNoteBanner } from './custody-note';
import { HealthSection } from './health-section';
import { IdentityCard } from './identity-card';

export function ChildEmergencyTab({ child }: { child: ChildSummary }): ReactNode {
  const query = useEmergencyProfile(child.id);
  return (
    <QuerySection query={query} skeleton="list">
      {(profile) => (
        <>
          {profile.custodyNote && <CustodyNoteBanner text={profile.custodyNote} />}
          <ContactsSection profile={profile} />
          <HealthSection profile={profile} />
          <IdentityCard childId={child.id} />
        </>
      )}
    </QuerySection>
  );
}

export function FamilyEmergencyTab({ child }: { child: ChildSummary }): ReactNode {
  return (
    <ScrollBody onRefresh={refetchActiveQueries}>
      <ChildEmergencyTab child={child} />
    </ScrollBody>
  );
}
