import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FamilyChild } from '@/api/types';
import { SectionHeading } from '@/components/section-heading';
import { Touchable } from '@/components/touchable';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-language';
import { getSchoolDate } from '@/lib/clock';

import { TotalsCard } from './totals-card';

export function LatestBabyReportCard({ child }: { child: FamilyChild }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = getSchoolDate(useCurrentTime());
  const report = child.care.latestBabyReport;
  if (!report) return null;

  const ageInDays = differenceInCalendarDays(parseISO(today), parseISO(report.date));
  const titlesByAge = [t('babyReports.reportOfToday'), t('babyReports.reportOfYesterday')];
  return (
    <>
      <SectionHeading
        title={titlesByAge[ageInDays] ?? t('babyReports.reportOfDate', { date: formatDate(report.date, 'dayMonth') })}
        action={{ label: t('common.seeAll'), onPress: () => router.navigate('/my-child?tab=babyReports') }}
      />
      <Touchable onPress={() => router.push(`/family/baby-reports/${report.id}`)}>
        <TotalsCard totals={report.totals} />
      </Touchable>
    </>
  );
}
