import { useLocalSearchParams } from 'expo-router';
import Signature from 'lucide-react-native/icons/signature';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IncidentSummary } from '@/api/types';
import { Button } from '@/components/button';
import { SignatureSheet } from '@/components/form/signature-sheet';
import { QueryScreen } from '@/components/states/query-content';
import type { LocalFile } from '@/device/device-services';
import { useAccount } from '@/hooks/use-account';
import { useAcknowledgeIncident, useFormattedIncident } from '@/hooks/use-incidents';
import { showToast } from '@/store/toast';

import { IncidentDetails } from './incident-details';

function AcknowledgeButton({ incident }: { incident: IncidentSummary }): ReactNode {
  const { t } = useTranslation();
  const signerName = useAccount().data?.name ?? '';
  const acknowledgeIncident = useAcknowledgeIncident(incident);
  const [isSigning, setIsSigning] = useState(false);

  async function sendSignature(signature: LocalFile): Promise<void> {
    await acknowledgeIncident.mutateAsync(signature);
    showToast(t('incidents.acknowledgedToast'));
  }

  return (
    <>
      <Button icon={Signature} label={t('incidents.acknowledge')} onPress={() => setIsSigning(true)} />
      {isSigning && (
        <SignatureSheet
          signerName={signerName}
          statement={t('signatures.statements.parent')}
          onSubmit={sendSignature}
          onClose={() => setIsSigning(false)}
        />
      )}
    </>
  );
}

export function FamilyIncidentScreen(): ReactNode {
  const { incidentId } = useLocalSearchParams<{ incidentId: string }>();
  const query = useFormattedIncident(incidentId);
  return (
    <QueryScreen query={query} skeleton="document">
      {(incident) => (
        <IncidentDetails
          incident={incident}
          pdfHref={`/family/reports/incidents/${incidentId}`}
          footer={incident.allowedActions.includes('acknowledge') && <AcknowledgeButton incident={incident} />}
        />
      )}
    </QueryScreen>
  );
}
