import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffHome } from '@/api/types';
import { RowCard } from '@/components/card';
import { SectionHeading } from '@/components/section-heading';

import { LeaveRow } from '../leave/leave-row';
import { QualificationRow } from './qualification-row';

/** The Home section with pending leave and expiring qualifications. */
export function StaffAlertsSection({ home }: { home: StaffHome }): ReactNode {
  const { t } = useTranslation();
  const { pendingLeave = [], expiringQualifications = [] } = home.staffing ?? {};
  if (pendingLeave.length + expiringQualifications.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('staff.alerts')} />
      <RowCard>
        {pendingLeave.map((leave) => (
          <LeaveRow key={leave.id} leave={leave} />
        ))}
        {expiringQualifications.map((qualification) => (
          <QualificationRow
            key={qualification.id}
            qualification={qualification}
            subtitle={qualification.userName}
            onPress={() => router.push(`/profile/${qualification.userId}`)}
          />
        ))}
      </RowCard>
    </>
  );
}
