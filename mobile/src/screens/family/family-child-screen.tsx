import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { FamilyChild } from '@/api/types';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { QueryContent } from '@/components/states/query-content';
import { useFamilyHome } from '@/hooks/use-home';
import { selectListItem } from '@/hooks/use-screen-query';
import { formatFullName } from '@/lib/names';

/** A pushed screen about the guardian's child whom the route's `childId` names. */
export function FamilyChildScreen({
  title,
  children,
}: {
  title: string;
  children: (child: FamilyChild) => ReactNode;
}): ReactNode {
  const { childId } = useLocalSearchParams<{ childId: string }>();
  const homeQuery = useFamilyHome();
  const query = selectListItem({ ...homeQuery, data: homeQuery.data?.children }, childId);
  return (
    <Screen header={<Header title={title} subtitle={query.data && formatFullName(query.data)} />}>
      <QueryContent query={query}>{children}</QueryContent>
    </Screen>
  );
}
