import type { ReactNode } from 'react';

import type { ChildSummary } from '@/api/types';
import { ScrollBody } from '@/components/screen/scroll-body';
import { QuerySection } from '@/components/states/query-content';
import { useIsPrincipal } from '@/hooks/use-account';
import { usePhotoConsent } from '@/hooks/use-consents';
import { refetchActiveQueries } from '@/hooks/use-screen-query';

import { type AnswerKind, ConsentCard } from './consent-card';
import { ConsentHistory } from './consent-history';
import { ProfilePhotoCard } from './profile-photo-card';

function ConsentSections({ child, answerKind }: { child: ChildSummary; answerKind?: AnswerKind }): ReactNode {
  const query = usePhotoConsent(child.id);
  return (
    <QuerySection query={query} skeleton="form">
      {(consent) => (
        <>
          <ConsentCard child={child} consent={consent} answerKind={answerKind} />
          <ProfilePhotoCard child={child} hasConsent={consent.isGranted} />
          <ConsentHistory history={consent.history} />
        </>
      )}
    </QuerySection>
  );
}

export function ChildConsentsTab({ child }: { child: ChildSummary }): ReactNode {
  const isPrincipal = useIsPrincipal();
  return <ConsentSections child={child} answerKind={isPrincipal ? 'paperAnswer' : undefined} />;
}

export function FamilyConsentsTab({ child }: { child: ChildSummary }): ReactNode {
  return (
    <ScrollBody onRefresh={refetchActiveQueries}>
      <ConsentSections child={child} answerKind="ownAnswer" />
    </ScrollBody>
  );
}
