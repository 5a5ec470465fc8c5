import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { QuerySection } from '@/components/states/query-content';
import { useDeletionStatus } from '@/hooks/use-deletion-requests';

import { ArchiveCard } from './archive-card';
import { OwnDeletionCard } from './own-deletion-card';
import { PrivacyNoticeLink } from './privacy-notice-link';

export function PersonalDataScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDeletionStatus();
  return (
    <Screen header={<Header title={t('privacy.personalTitle')} />}>
      <ScrollBody onRefresh={query.refetch}>
        <ArchiveCard archiveType="personal" path="/me/export" />
        <QuerySection query={query}>{(status) => <OwnDeletionCard {...status} />}</QuerySection>
        <PrivacyNoticeLink />
      </ScrollBody>
    </Screen>
  );
}
