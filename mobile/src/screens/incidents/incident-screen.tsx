import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormattedIncident } from '@/api/types';
import { Banner } from '@/components/banner';
import { QueryScreen } from '@/components/states/query-content';
import { ReadOnlyPlanBanner } from '@/components/states/read-only-plan-banner';
import { useIncidentDraft } from '@/hooks/use-incident-draft';
import { useFormattedIncident, useIncidentForm } from '@/hooks/use-incidents';
import { combineQueries } from '@/hooks/use-screen-query';

import { IncidentWizard } from '../incident-wizard/incident-wizard';
import { ApprovalActions } from '../reports/approval-actions';
import { IncidentDetails } from './incident-details';
import { STAGE_APPEARANCES } from './incident-tags';
import { RestrictionBanners } from './restriction-banners';

function StaffBanners({ incident }: { incident: FormattedIncident }): ReactNode {
  const { t } = useTranslation();
  const names = incident.unsignedGuardianNames.join(', ');
  return (
    <>
      <ReadOnlyPlanBanner />
      {incident.isAbuseSuspected && (
        <RestrictionBanners childId={incident.childId} isApproved={incident.approvedAt !== null} />
      )}
      {incident.stage === 'unsigned' && !incident.isSuperseded && (
        <Banner
          {...STAGE_APPEARANCES.unsigned}
          message={names ? t('incidents.waitingFor', { names }) : t('incidents.noGuardian')}
          action={{ label: t('incidents.seeGuardians'), onPress: () => router.push(`/children/${incident.childId}`) }}
        />
      )}
    </>
  );
}

function ReadOnlyIncident({ incidentId }: { incidentId: string }): ReactNode {
  const query = useFormattedIncident(incidentId);
  return (
    <QueryScreen query={query} skeleton="form">
      {(incident) => (
        <IncidentDetails
          incident={incident}
          pdfHref={`/reports/incidents/${incidentId}`}
          banners={<StaffBanners incident={incident} />}
          footer={
            incident.allowedActions.includes('approve') && (
              <ApprovalActions report={{ reportType: 'incidents', reportId: incidentId }} document={incident} />
            )
          }
        />
      )}
    </QueryScreen>
  );
}

/** The wizard for a draft that the user may edit, and otherwise the incident as a record. */
export function IncidentScreen(): ReactNode {
  const { incidentId } = useLocalSearchParams<{ incidentId: string }>();
  const query = combineQueries(useIncidentDraft(incidentId), useIncidentForm());
  return (
    <QueryScreen query={query} skeleton="form">
      {([incident, form]) =>
        incident.allowedActions.includes('edit') ? (
          <IncidentWizard draft={incident} form={form} />
        ) : (
          <ReadOnlyIncident incidentId={incidentId} />
        )
      }
    </QueryScreen>
  );
}
