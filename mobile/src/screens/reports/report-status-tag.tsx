import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportStatus } from '@/api/types';
import type { IconAppearance } from '@/components/icon-tile';
import { Tag } from '@/components/tag';

export const REPORT_STATUS_APPEARANCES: Record<ReportStatus, IconAppearance> = {
  draft: { icon: PencilLine, tone: 'warning' },
  returned: { icon: Undo, tone: 'error' },
  submitted: { icon: Clock, tone: 'primary' },
  approved: { icon: Check, tone: 'success' },
  acknowledged: { icon: Check, tone: 'success' },
};

export function ReportStatusTag({ status }: { status: ReportStatus }): ReactNode {
  const { t } = useTranslation();
  return <Tag {...REPORT_STATUS_APPEARANCES[status]} label={t(`reports.statuses.${status}`)} />;
}
