import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { QueryContent } from '@/components/states/query-content';
import { ReadOnlyPlanBanner } from '@/components/states/read-only-plan-banner';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useStaffHome } from '@/hooks/use-home';
import { useFormatters } from '@/hooks/use-language';
import { useCachedRegisters } from '@/hooks/use-register';
import { getSchoolDate } from '@/lib/clock';

import { ClassRow } from '../classes/class-row';
import { NoClassesState } from '../classes/no-classes-state';
import { RegisterTag } from './register-tag';

export function RegistersScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = getSchoolDate(useCurrentTime());
  const query = useStaffHome();
  const registers = useCachedRegisters(query.data?.classes ?? [], today);
  const dashboardButton = (
    <IconButton icon={ChartColumn} label={t('attendance.title')} onPress={() => router.push('/attendance')} />
  );
  return (
    <Screen
      header={
        <Header title={t('register.listTitle')} subtitle={formatDate(today, 'weekday')} action={dashboardButton} />
      }
    >
      <QueryContent query={query}>
        {({ classes }) => (
          <ListBody
            sections={[{ items: classes }]}
            getKey={(schoolClass) => schoolClass.id}
            renderItem={(schoolClass) => (
              <ClassRow schoolClass={schoolClass} onPress={() => router.push(`/classes/${schoolClass.id}/register`)}>
                <RegisterTag register={registers.find(({ classId }) => classId === schoolClass.id)} />
              </ClassRow>
            )}
            header={<ReadOnlyPlanBanner />}
            empty={<NoClassesState />}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
