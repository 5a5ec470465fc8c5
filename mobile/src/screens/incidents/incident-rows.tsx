import { router } from 'expo-router';
import Bandage from 'lucide-react-native/icons/bandage';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IncidentSummary } from '@/api/types';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useFormatters } from '@/hooks/use-language';
import { joinDetails } from '@/lib/text';

import { RestrictedTag, SeverityTag, StageTag, TagRow } from './incident-tags';

export function useOccurrenceText({ date, time }: IncidentSummary): string {
  const { formatDate } = useFormatters();
  return joinDetails(date && formatDate(date, 'short'), time);
}

export function IncidentTags({ incident }: { incident: IncidentSummary }): ReactNode {
  return (
    <TagRow>
      <StageTag stage={incident.stage} />
      {incident.severity !== 'minor' && <SeverityTag severity={incident.severity} />}
      {incident.isAbuseSuspected && <RestrictedTag />}
    </TagRow>
  );
}

export function IncidentRow({
  incident,
  showsChild = true,
}: {
  incident: IncidentSummary;
  showsChild?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { id, childName, typeLabel, unsignedGuardianNames } = incident;
  const occurrenceText = useOccurrenceText(incident);
  return (
    <Row
      icon={Bandage}
      tone="error"
      title={showsChild ? childName : (typeLabel ?? t('incidents.incident'))}
      subtitle={joinDetails(showsChild && typeLabel, occurrenceText)}
      onPress={() => router.push(`/incidents/${id}`)}
    >
      <IncidentTags incident={incident} />
      {unsignedGuardianNames.length > 0 && (
        <Text variant="caption" color="warning">
          {t('incidents.waitingFor', { names: unsignedGuardianNames.join(', ') })}
        </Text>
      )}
    </Row>
  );
}

export function IncidentDraftRow({
  draft,
}: {
  draft: Pick<IncidentSummary, 'id' | 'childName' | 'returnReason'>;
}): ReactNode {
  const { t } = useTranslation();
  const { id, childName, returnReason } = draft;
  return (
    <Row
      icon={Bandage}
      tone="error"
      title={childName}
      subtitle={returnReason ? t('incidents.returnedWithReason', { reason: returnReason }) : t('incidents.toFinish')}
      onPress={() => router.push(`/incidents/${id}`)}
    />
  );
}
