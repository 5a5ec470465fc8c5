import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportIssue, ImportRow, ImportRowStatus } from '@/api/types';
import type { IconAppearance } from '@/components/icon-tile';
import { Row } from '@/components/row';
import { ListBody } from '@/components/screen/list-body';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-language';
import { getSchoolDate } from '@/lib/clock';
import { formatFullName } from '@/lib/names';
import { formatPhoneNumber, joinDetails } from '@/lib/text';

type RowGroup = ImportRowStatus | 'warning';

/** In the order of the list's sections. */
const GROUP_APPEARANCES: Record<RowGroup, IconAppearance> = {
  invalid: { icon: X, tone: 'error' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  over_limit: { icon: Lock, tone: 'warning' },
  new: { icon: Check, tone: 'success' },
  repeated: { icon: Copy, tone: 'neutral' },
  existing: { icon: UserRoundCheck, tone: 'neutral' },
  archived: { icon: Archive, tone: 'neutral' },
};

function getRowGroup({ status, warnings }: ImportRow): RowGroup {
  return status === 'new' && warnings.length > 0 ? 'warning' : status;
}

function IssueText({ issue, color }: { issue: ImportIssue; color: 'error' | 'warning' }): ReactNode {
  const { t } = useTranslation();
  const { code, field, column, value } = issue;
  const location = joinDetails(column && t('classLists.column', { column }), field && t(`classLists.fields.${field}`));
  const message = t(`classLists.issues.${code}`, { value });
  return (
    <Text variant="caption" color={color}>
      {location ? `${location}: ${message}` : message}
    </Text>
  );
}

function ImportRowItem({ row, today }: { row: ImportRow; today: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { rowNumber, status, dateOfBirth, enrolmentDate, allergies } = row;
  const isImported = status === 'new' || status === 'repeated';
  return (
    <Row
      {...GROUP_APPEARANCES[getRowGroup(row)]}
      title={formatFullName(row).trim() || t('classLists.noName')}
      subtitle={joinDetails(
        t('classLists.row', { rowNumber }),
        dateOfBirth && formatDate(dateOfBirth, 'short'),
        isImported && row.className,
        isImported && t(`common.languages.${row.language}`),
        isImported && enrolmentDate > today && t('classLists.startsOn', { date: formatDate(enrolmentDate, 'short') }),
      )}
    >
      {isImported &&
        row.guardians.map(({ name, email, phone }, index) => (
          <Text key={index} variant="caption" color="textSecondary">
            {`${joinDetails(name, phone && formatPhoneNumber(phone))}\n${email}`}
          </Text>
        ))}
      {isImported && allergies !== null && <Tag tone="error" icon={TriangleAlert} label={allergies} />}
      {row.errors.map((issue, index) => (
        <IssueText key={index} issue={issue} color="error" />
      ))}
      {status !== 'invalid' &&
        row.warnings.map((issue, index) => <IssueText key={index} issue={issue} color="warning" />)}
    </Row>
  );
}

/** A screen's body: the rows by result, below `children`. */
export function ImportRowList({ rows, children }: { rows: ImportRow[]; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const today = getSchoolDate(useCurrentTime());
  return (
    <ListBody
      header={children}
      sections={(Object.keys(GROUP_APPEARANCES) as RowGroup[]).map((group) => ({
        title: t(`classLists.groups.${group}`),
        items: rows.filter((row) => getRowGroup(row) === group),
      }))}
      getKey={(row) => String(row.rowNumber)}
      renderItem={(row) => <ImportRowItem row={row} today={today} />}
    />
  );
}
