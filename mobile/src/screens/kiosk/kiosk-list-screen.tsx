import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { KioskSummary } from '@/api/types';
import { Button } from '@/components/button';
import { LeadFigure } from '@/components/lead-figure';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { ReadOnlyPlanBanner } from '@/components/states/read-only-plan-banner';
import { Tag } from '@/components/tag';
import { useAccount } from '@/hooks/use-account';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useKioskOverview, useRevokeKiosk } from '@/hooks/use-kiosk';
import { useFormatters } from '@/hooks/use-language';
import { getSchoolDate } from '@/lib/clock';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';

import { StartKioskButton } from './start-kiosk-button';

function KioskRow({ kiosk }: { kiosk: KioskSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const revokeKiosk = useRevokeKiosk();
  const date = formatDate(getSchoolDate(new Date(kiosk.createdAt)), 'short');

  function confirmRevocation(): void {
    requestConfirmation({
      title: t('kiosk.revokeTitle', { name: kiosk.name }),
      message: t('kiosk.revokeMessage'),
      confirmLabel: t('kiosk.revoke'),
      isDestructive: true,
      onConfirm: () => revokeKiosk.mutate(kiosk.id, { onError: showErrorToast }),
    });
  }

  return (
    <Row
      icon={Tablet}
      title={kiosk.name}
      subtitle={t('kiosk.activeSince', { date })}
      accessory={
        <Button
          variant="dangerTonal"
          label={t('kiosk.revoke')}
          isLoading={revokeKiosk.isPending}
          onPress={confirmRevocation}
        />
      }
    >
      {kiosk.isLocked && <Tag tone="error" label={t('kiosk.locked')} />}
    </Row>
  );
}

export function KioskListScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount().data;
  const query = useKioskOverview(getSchoolDate(useCurrentTime()));
  return (
    <Screen header={<Header title={t('kiosk.title')} />} footer={account && <StartKioskButton userId={account.id} />}>
      <QueryContent query={query} skeleton="dashboard">
        {({ items, dailyCode }) => (
          <ListBody
            sections={[{ title: t('kiosk.activeKiosks'), items }]}
            getKey={(kiosk) => kiosk.id}
            renderItem={(kiosk) => <KioskRow kiosk={kiosk} />}
            header={
              account?.hasProfessionalFeatures ? (
                <LeadFigure
                  label={t('kiosk.todaysCode')}
                  figure={`${dailyCode.slice(0, 3)} ${dailyCode.slice(3)}`}
                  caption={t('kiosk.todaysCodeHint')}
                />
              ) : (
                <ReadOnlyPlanBanner />
              )
            }
            empty={<MessageState icon={Tablet} title={t('kiosk.emptyTitle')} message={t('kiosk.emptyMessage')} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
