import { router } from 'expo-router';
import Barcode from 'lucide-react-native/icons/barcode';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffProfile } from '@/api/types';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';
import { ReadOnlyPlanBanner } from '@/components/states/read-only-plan-banner';
import { useIsPrincipal } from '@/hooks/use-account';
import { useFormatters } from '@/hooks/use-language';
import { useCanManageStaff } from '@/hooks/use-staff';
import { joinDetails } from '@/lib/text';
import { showToast } from '@/store/toast';

import { BalancesCard } from '../leave/balances-card';
import { BalancesSheet } from '../leave/balances-sheet';
import { BadgeSheet } from './badge-sheet';
import { EmploymentSheet } from './employment-sheet';
import { PinSheet } from './pin-sheet';
import { QualificationsSection } from './qualifications-section';

/** The part of a staff profile that both a principal and the person themselves see. */
export function ProfileSections({ profile }: { profile: StaffProfile }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isPrincipal = useIsPrincipal();
  const canManageStaff = useCanManageStaff();
  const [openSheet, setOpenSheet] = useState<'employment' | 'pin' | 'badge' | 'balances' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ReadOnlyPlanBanner />
      <RowCard>
        <Row
          icon={Briefcase}
          title={t('staff.employment.title')}
          subtitle={joinDetails(
            profile.employeeNumber,
            t('staff.employment.since', { date: formatDate(profile.startDate, 'short') }),
          )}
          onPress={canManageStaff ? () => setOpenSheet('employment') : undefined}
        />
        <Row
          icon={KeyRound}
          tone="success"
          title={t('staff.pin.title')}
          subtitle={t(profile.hasPin ? 'staff.pin.isSet' : 'staff.pin.isNotSet')}
          onPress={() => setOpenSheet('pin')}
        />
        {(canManageStaff || (isPrincipal && profile.hasBadge)) && (
          <Row
            icon={Barcode}
            tone="accent"
            title={t('staff.badge.title')}
            subtitle={t(profile.hasBadge ? 'staff.badge.isIssued' : 'staff.badge.isNotIssued')}
            onPress={() => setOpenSheet('badge')}
          />
        )}
        <Row
          icon={Clock}
          tone="warning"
          title={t('payroll.hoursWorked')}
          onPress={() => router.push(`/hours/${profile.id}`)}
        />
      </RowCard>
      <SectionHeading
        title={t('leave.daysLeft')}
        action={canManageStaff ? { label: t('leave.adjust'), onPress: () => setOpenSheet('balances') } : undefined}
      />
      <BalancesCard balances={profile.leaveBalances} />
      <QualificationsSection profile={profile} />

      {openSheet === 'employment' && <EmploymentSheet profile={profile} onClose={closeSheet} />}
      {openSheet === 'pin' && (
        <PinSheet
          userId={profile.id}
          subtitle={profile.name}
          onSaved={() => showToast(t('staff.pin.saved'))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'badge' && <BadgeSheet profile={profile} onClose={closeSheet} />}
      {openSheet === 'balances' && <BalancesSheet profile={profile} onClose={closeSheet} />}
    </>
  );
}
