import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useIncidentForm } from '@/hooks/use-incidents';

/** Explains a restricted incident, and what to do if no principal may approve it. */
export function RestrictionBanners({
  childId,
  isApproved = false,
}: {
  childId: string;
  isApproved?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const lacksApprover = useIncidentForm().data?.childIdsWithoutApprover.includes(childId);
  return (
    <>
      {lacksApprover && !isApproved && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('incidents.noApproverTitle')}
          message={t('incidents.noApproverMessage')}
        />
      )}
      <Banner
        tone="accent"
        icon={ShieldAlert}
        title={t('incidents.restricted')}
        message={t('incidents.restrictedMessage')}
      />
    </>
  );
}
