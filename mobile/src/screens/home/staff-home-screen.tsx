import type { ReactNode } from 'react';

import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { QueryContent } from '@/components/states/query-content';
import { useIsPrincipal } from '@/hooks/use-account';
import { useStaffHome } from '@/hooks/use-home';

import { GreetingHeader } from './greeting-header';
import { PrincipalHome } from './principal-home';
import { TeacherHome } from './teacher-home';

export function StaffHomeScreen(): ReactNode {
  const homeQuery = useStaffHome();
  const isPrincipal = useIsPrincipal();
  return (
    <Screen header={<GreetingHeader />}>
      <QueryContent query={homeQuery} skeleton="dashboard">
        {(home) => (
          <ScrollBody onRefresh={homeQuery.refetch}>
            {isPrincipal ? <PrincipalHome home={home} /> : <TeacherHome home={home} />}
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
