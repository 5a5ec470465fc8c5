import { router } from 'expo-router';
import Milk from 'lucide-react-native/icons/milk';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffHome } from '@/api/types';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { useAccount } from '@/hooks/use-account';
import { useUnsentIncidentDrafts } from '@/hooks/use-incident-draft';
import { useIncidentForm } from '@/hooks/use-incidents';

import { IncidentDraftRow } from '../incidents/incident-rows';
import { REPORT_STATUS_APPEARANCES } from '../reports/report-status-tag';

/** The user's open incidents and baby reports. It also caches the incident form for offline use. */
export function CareSection({ home: { care, classes } }: { home: StaffHome }): ReactNode {
  const { t } = useTranslation();
  useIncidentForm();
  const hasBabyAddon = useAccount().data?.babyAddon;
  const unsentDrafts = useUnsentIncidentDrafts().filter(
    (draft) => !care.incidentDrafts.some(({ id }) => id === draft.id),
  );
  const drafts = [...unsentDrafts, ...care.incidentDrafts];
  const babyClass = classes.find(({ isOwnClass, isBaby }) => hasBabyAddon && isOwnClass && isBaby);
  const { returnedBabyReports, unsignedIncidentCount } = care;

  if (!babyClass && drafts.length + returnedBabyReports.length + unsignedIncidentCount === 0) return null;
  return (
    <RowCard>
      {babyClass && (
        <Row
          icon={Milk}
          title={t('babyReports.title')}
          subtitle={babyClass.name}
          onPress={() => router.push('/baby-reports')}
        />
      )}
      {returnedBabyReports.map(({ id, childName, returnReason }) => (
        <Row
          key={id}
          {...REPORT_STATUS_APPEARANCES.returned}
          title={childName}
          subtitle={t('babyReports.returnedWithReason', { reason: returnReason })}
          onPress={() => router.push(`/baby-reports/${id}`)}
        />
      ))}
      {drafts.map((draft) => (
        <IncidentDraftRow key={draft.id} draft={draft} />
      ))}
      {unsignedIncidentCount > 0 && (
        <Row
          icon={Signature}
          tone="warning"
          title={t('incidents.count', { count: unsignedIncidentCount })}
          subtitle={t('incidents.waitingForSignature')}
          onPress={() => router.push('/incidents?stage=unsigned')}
        />
      )}
    </RowCard>
  );
}
