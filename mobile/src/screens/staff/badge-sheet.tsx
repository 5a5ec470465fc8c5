import Barcode from 'lucide-react-native/icons/barcode';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffProfile } from '@/api/types';
import { Button } from '@/components/button';
import { DividedRows } from '@/components/card';
import { ErrorBanner } from '@/components/form/error-banner';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useCanManageStaff } from '@/hooks/use-staff';
import { useExportBadge, useIssueBadge } from '@/hooks/use-staff-profile';
import { requestConfirmation } from '@/store/confirmation';
import { showToast } from '@/store/toast';

export function BadgeSheet({ profile, onClose }: { profile: StaffProfile; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const canManageStaff = useCanManageStaff();
  const issueBadge = useIssueBadge(profile.id);
  const printBadge = useExportBadge(profile.id, 'printPdf');
  const shareBadge = useExportBadge(profile.id, 'shareFile');

  function confirmReplacement(): void {
    requestConfirmation({
      title: t('staff.badge.replaceTitle'),
      message: t('staff.badge.replaceMessage'),
      confirmLabel: t('staff.badge.replace'),
      isDestructive: true,
      onConfirm: () => issueBadge.mutate(undefined, { onSuccess: () => showToast(t('staff.badge.replaced')) }),
    });
  }

  return (
    <Sheet title={t('staff.badge.title')} subtitle={profile.name} onClose={onClose}>
      <Text color="textSecondary">{t('staff.badge.hint')}</Text>
      <ErrorBanner error={issueBadge.error ?? printBadge.error ?? shareBadge.error} />
      {profile.hasBadge || issueBadge.isSuccess ? (
        <DividedRows>
          <Row
            icon={Printer}
            tone="accent"
            title={t('common.print')}
            isLoading={printBadge.isPending}
            onPress={printBadge.mutate}
          />
          <Row
            icon={FileText}
            title={t('reports.sharePdf')}
            isLoading={shareBadge.isPending}
            onPress={shareBadge.mutate}
          />
          {canManageStaff && (
            <Row
              icon={RefreshCw}
              tone="error"
              title={t('staff.badge.replace')}
              isLoading={issueBadge.isPending}
              onPress={confirmReplacement}
            />
          )}
        </DividedRows>
      ) : (
        <Button
          icon={Barcode}
          label={t('staff.badge.create')}
          isLoading={issueBadge.isPending}
          onPress={issueBadge.mutate}
        />
      )}
    </Sheet>
  );
}
