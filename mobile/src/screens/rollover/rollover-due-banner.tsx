import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassSummary } from '@/api/types';
import { Banner } from '@/components/banner';
import { useCurrentTime } from '@/hooks/use-current-time';
import { getSchoolYear } from '@/lib/clock';

/** For a principal only. It renders nothing unless children are still in a class of a past year. */
export function RolloverDueBanner({ classes }: { classes: ClassSummary[] }): ReactNode {
  const { t } = useTranslation();
  const currentYear = getSchoolYear(useCurrentTime());
  const fromYear = classes.find(({ year, childCount }) => year < currentYear && childCount > 0)?.year;
  if (!fromYear) return null;
  return (
    <Banner
      tone="warning"
      icon={CalendarSync}
      message={t('rollover.dueHint', { fromYear })}
      action={{ label: t('rollover.title'), onPress: () => router.push('/rollover') }}
    />
  );
}
