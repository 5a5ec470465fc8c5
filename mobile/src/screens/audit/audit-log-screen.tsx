import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import School from 'lucide-react-native/icons/school';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditCategory, AuditEntry } from '@/api/types';
import { Chips } from '@/components/chips';
import type { IconAppearance } from '@/components/icon-tile';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { Text } from '@/components/text';
import { useAuditLog } from '@/hooks/use-audit-log';
import { useFormatters } from '@/hooks/use-language';
import { getSchoolDate, getSchoolTime } from '@/lib/clock';
import { joinDetails } from '@/lib/text';

type AuditFilter = AuditCategory | 'all';

const CATEGORY_APPEARANCES: Record<AuditCategory, IconAppearance> = {
  identity: { icon: Eye, tone: 'warning' },
  exports: { icon: Download, tone: 'primary' },
  approvals: { icon: BadgeCheck, tone: 'success' },
  consents: { icon: Camera, tone: 'accent' },
  guardians: { icon: Users, tone: 'accent' },
  hours: { icon: Clock, tone: 'neutral' },
  deletions: { icon: UserRoundX, tone: 'error' },
  school: { icon: School, tone: 'neutral' },
};

const FILTERS = ['all', ...Object.keys(CATEGORY_APPEARANCES)] as AuditFilter[];

function getEntryDate(entry: AuditEntry): string {
  return getSchoolDate(new Date(entry.createdAt));
}

function groupByDate(entries: AuditEntry[]): [date: string, entries: AuditEntry[]][] {
  const entriesByDate = new Map(entries.map((entry): [string, AuditEntry[]] => [getEntryDate(entry), []]));
  for (const entry of entries) entriesByDate.get(getEntryDate(entry))?.push(entry);
  return [...entriesByDate];
}

function AuditRow({ entry }: { entry: AuditEntry }): ReactNode {
  const { t } = useTranslation();
  const { action, category, actorName, childId, childName, subjectName, reportType, createdAt } = entry;
  const subtitle = joinDetails(
    reportType && t(`audit.reportTypes.${reportType}`),
    subjectName,
    childId && (childName ?? t('audit.erasedChild')),
  );
  return (
    <Row
      {...CATEGORY_APPEARANCES[category]}
      title={t([`audit.actions.${action}`, 'audit.unknownAction'])}
      subtitle={subtitle}
    >
      <Text variant="tag" color="textSecondary">
        {joinDetails(
          getSchoolTime(new Date(createdAt)),
          actorName ? t('audit.byActor', { actorName }) : t('audit.automatic'),
        )}
      </Text>
    </Row>
  );
}

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [filter, setFilter] = useState<AuditFilter>('all');
  const query = useAuditLog(filter === 'all' ? undefined : filter);
  const header = (
    <>
      <Header title={t('audit.title')} />
      <Chips
        options={FILTERS.map((value) => ({ value, label: t(`audit.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  return (
    <Screen header={header}>
      <QueryContent query={query}>
        {(entries) => (
          <ListBody
            key={filter}
            sections={groupByDate(entries).map(([date, items]) => ({ title: formatDate(date), items }))}
            getKey={(entry) => String(entry.sequenceNumber)}
            renderItem={(entry) => <AuditRow entry={entry} />}
            empty={<MessageState icon={ScrollText} title={t('audit.emptyTitle')} message={t('audit.emptyMessage')} />}
            onRefresh={query.refetch}
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
