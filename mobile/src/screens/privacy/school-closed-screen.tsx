import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ErrorBanner } from '@/components/form/error-banner';
import { IllustratedCard } from '@/components/illustrated-card';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { useAccount } from '@/hooks/use-account';
import { useFormatters } from '@/hooks/use-language';
import { useReopenSchool } from '@/hooks/use-school-closing';

import { SignOutButton } from '../account/sign-out-button';
import { ArchiveCard } from './archive-card';

export function SchoolClosedScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: account, refetch } = useAccount();
  const reopenSchool = useReopenSchool();
  if (!account?.schoolErasureDate) return null;

  const footer = (
    <>
      <ErrorBanner error={reopenSchool.error} />
      <Button
        icon={RotateCcw}
        label={t('privacy.closed.reopen')}
        isLoading={reopenSchool.isPending}
        onPress={reopenSchool.mutate}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollBody onRefresh={refetch}>
        <IllustratedCard label={account.schoolName} title={t('privacy.closed.title')} />
        <Banner
          icon={TriangleAlert}
          tone="warning"
          title={t('privacy.closed.erasureDate', { date: formatDate(account.schoolErasureDate) })}
          message={t('privacy.closed.message')}
        />
        <ArchiveCard archiveType="school" path="/school/export" />
        <SignOutButton />
      </ScrollBody>
    </Screen>
  );
}
