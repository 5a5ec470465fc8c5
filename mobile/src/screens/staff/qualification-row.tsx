import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Qualification } from '@/api/types';
import { Row, type RowProps } from '@/components/row';
import { Tag } from '@/components/tag';
import { useFormatters } from '@/hooks/use-language';

const STATUS_TONES = { valid: 'success', expiring: 'warning', expired: 'error' } as const;

export function QualificationRow({
  qualification: { name, status, expiryDate },
  ...rowProps
}: { qualification: Qualification } & Pick<RowProps, 'subtitle' | 'onPress'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const tone = STATUS_TONES[status];
  const expiryText = expiryDate
    ? t(`staff.qualifications.statuses.${status}`, { date: formatDate(expiryDate, 'short') })
    : t('staff.qualifications.noExpiry');
  return (
    <Row icon={Award} tone={tone} title={name} {...rowProps}>
      <Tag tone={tone} label={expiryText} />
    </Row>
  );
}
