import { router } from 'expo-router';
import Power from 'lucide-react-native/icons/power';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { Tag } from '@/components/tag';
import { useDeletionRequestList } from '@/hooks/use-deletion-requests';

import { ArchiveCard } from './archive-card';
import { PrivacyNoticeLink } from './privacy-notice-link';

export function SchoolPrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const openRequests = useDeletionRequestList('open');
  const openCount = openRequests.data?.length ?? 0;
  return (
    <Screen header={<Header title={t('privacy.schoolTitle')} />}>
      <ScrollBody onRefresh={openRequests.refetch}>
        <RowCard>
          <Row
            icon={UserRoundX}
            tone="warning"
            title={t('deletions.title')}
            subtitle={t('deletions.hint')}
            onPress={() => router.push('/deletion-requests')}
          >
            {openCount > 0 && <Tag tone="warning" label={t('deletions.openCount', { openCount })} />}
          </Row>
          <Row
            icon={ScrollText}
            tone="accent"
            title={t('audit.title')}
            subtitle={t('audit.hint')}
            onPress={() => router.push('/audit-log')}
          />
        </RowCard>
        <ArchiveCard archiveType="school" path="/school/export" />
        <RowCard>
          <Row
            icon={Power}
            tone="error"
            title={t('privacy.closing.title')}
            subtitle={t('privacy.closing.hint')}
            onPress={() => router.push('/privacy/close-school')}
          />
        </RowCard>
        <PrivacyNoticeLink />
      </ScrollBody>
    </Screen>
  );
}
