import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeaveSummary } from '@/api/types';
import { Row } from '@/components/row';
import { Tag } from '@/components/tag';
import { useFormatters } from '@/hooks/use-language';
import { joinDetails } from '@/lib/text';

import { LEAVE_STATUS_APPEARANCES, LEAVE_TYPE_APPEARANCES } from './leave-appearances';

/** `isOwn` titles the row with the type of leave instead of the person. */
export function LeaveRow({ leave, isOwn = false }: { leave: LeaveSummary; isOwn?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const typeText = t(`leave.types.${leave.type}`);
  const rangeText = formatDateRange(leave);

  return (
    <Row
      {...LEAVE_TYPE_APPEARANCES[leave.type]}
      title={isOwn ? typeText : leave.userName}
      subtitle={isOwn ? rangeText : `${typeText}\n${rangeText}`}
      onPress={() => router.push(`/leave/${leave.id}`)}
    >
      <Tag
        {...LEAVE_STATUS_APPEARANCES[leave.status]}
        label={joinDetails(t(`leave.statuses.${leave.status}`), t('attendance.dayCount', { count: leave.dayCount }))}
      />
    </Row>
  );
}
