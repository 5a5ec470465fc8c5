import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Chips } from '@/components/chips';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { SectionHeading } from '@/components/section-heading';
import { MessageState } from '@/components/states/message-state';
import { QueryContent, QuerySection } from '@/components/states/query-content';
import { ReadOnlyPlanBanner } from '@/components/states/read-only-plan-banner';
import { useAccount, useIsPrincipal, useIsReadOnlyPlan } from '@/hooks/use-account';
import { type LeaveFilter, useLeaveList } from '@/hooks/use-leave';
import { refetchActiveQueries } from '@/hooks/use-screen-query';
import { useStaffProfile } from '@/hooks/use-staff-profile';

import { BalancesCard } from './balances-card';
import { LeaveRow } from './leave-row';

const TABS = ['pending', 'all', 'own'] as const;
type LeaveTab = (typeof TABS)[number];

function OwnBalances({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useStaffProfile(userId);
  return (
    <>
      <SectionHeading title={t('leave.daysLeft')} />
      <QuerySection query={query}>{(profile) => <BalancesCard balances={profile.leaveBalances} />}</QuerySection>
    </>
  );
}

export function LeaveListScreen(): ReactNode {
  const { t } = useTranslation();
  const userId = useAccount().data?.id;
  const isPrincipal = useIsPrincipal();
  const isReadOnlyPlan = useIsReadOnlyPlan();
  const [tab, setTab] = useState<LeaveTab>(isPrincipal ? 'pending' : 'own');
  const filters: Record<LeaveTab, LeaveFilter> = { pending: { status: 'pending' }, all: {}, own: { userId } };
  const query = useLeaveList(filters[tab]);
  const isOwn = tab === 'own';

  const header = (
    <>
      <Header title={t('leave.title')} />
      {isPrincipal && (
        <Chips
          options={TABS.map((value) => ({ value, label: t(`leave.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      )}
    </>
  );
  const footer = !isReadOnlyPlan && (
    <Button icon={Plus} label={t('leave.request')} onPress={() => router.push('/leave/new')} />
  );
  return (
    <Screen header={header} footer={footer}>
      <QueryContent query={query}>
        {(items) => (
          <ListBody
            sections={[{ title: isOwn ? t('leave.ownRequests') : undefined, items }]}
            getKey={(leave) => leave.id}
            renderItem={(leave) => <LeaveRow leave={leave} isOwn={isOwn} />}
            header={
              <>
                <ReadOnlyPlanBanner />
                {isOwn && userId && <OwnBalances userId={userId} />}
              </>
            }
            empty={
              <MessageState
                icon={TreePalm}
                title={t(tab === 'pending' ? 'leave.nonePendingTitle' : 'leave.emptyTitle')}
                message={t(isOwn ? 'leave.ownEmptyMessage' : 'leave.emptyMessage')}
              />
            }
            onRefresh={refetchActiveQueries}
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
