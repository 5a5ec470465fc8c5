import Bandage from 'lucide-react-native/icons/bandage';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionRequest, RetainedRecord } from '@/api/types';
import { Banner } from '@/components/banner';
import { RowCard } from '@/components/card';
import type { IconAppearance } from '@/components/icon-tile';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { SectionHeading } from '@/components/section-heading';
import { MessageState } from '@/components/states/message-state';
import { useFormatters } from '@/hooks/use-language';
import { joinDetails } from '@/lib/text';

import { ArchiveCard } from '../privacy/archive-card';

const CATEGORY_APPEARANCES: Record<RetainedRecord['category'], IconAppearance> = {
  attendance: { icon: CalendarCheck, tone: 'success' },
  incidents: { icon: Bandage, tone: 'error' },
  staff_hours: { icon: Clock, tone: 'accent' },
};

export function CompletedRequestScreen({ request }: { request: DeletionRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { id, completionDate, dueDate, retainedRecords } = request;
  const title = t('deletions.completedOn', { date: formatDate(completionDate ?? dueDate) });
  return (
    <Screen header={<Header title={t('deletions.requestTitle')} />}>
      <ScrollBody>
        {retainedRecords.length === 0 ? (
          <MessageState icon={Check} tone="success" title={title} message={t('deletions.completedMessage')} />
        ) : (
          <>
            <Banner icon={Check} tone="success" title={title} message={t('deletions.completedMessage')} />
            <SectionHeading title={t('deletions.retainedTitle')} />
            <RowCard>
              {retainedRecords.map(({ subjectName, category, purgeDate }) => (
                <Row
                  key={joinDetails(subjectName, category, purgeDate)}
                  {...CATEGORY_APPEARANCES[category]}
                  title={t(`deletions.categories.${category}`)}
                  subtitle={joinDetails(
                    subjectName,
                    t('deletions.retainedUntil', { date: formatDate(purgeDate, 'short') }),
                  )}
                />
              ))}
            </RowCard>
            <ArchiveCard archiveType="retained" path={`/deletion-requests/${id}/retained-records`} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
