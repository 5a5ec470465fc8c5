import { router } from 'expo-router';
import Bandage from 'lucide-react-native/icons/bandage';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AssessmentSummary, BabyReportSummary, IncidentSummary } from '@/api/types';
import { Avatar } from '@/components/avatar';
import { Checkbox } from '@/components/checkbox';
import { PhotoGrid } from '@/components/photos/photo-thumbnail';
import { Row } from '@/components/row';
import { Touchable } from '@/components/touchable';
import { useFormatters } from '@/hooks/use-language';
import { getFirstName } from '@/lib/names';
import { joinDetails } from '@/lib/text';
import { sizes, spacing } from '@/theme';

import { HealthNoteTag } from '../baby-reports/health-note-tag';
import { describeTotals } from '../baby-reports/report-text';
import { RestrictedTag, SeverityTag, TagRow } from '../incidents/incident-tags';

function useSubmissionDetails({ version, authorName, submittedAt }: AssessmentSummary | IncidentSummary): string {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  return joinDetails(
    version > 1 && t('reports.version', { version }),
    t('reports.byAuthor', { name: getFirstName(authorName) }),
    submittedAt && formatElapsedTime(submittedAt),
  );
}

export function SubmittedIncidentRow({ incident }: { incident: IncidentSummary }): ReactNode {
  const details = useSubmissionDetails(incident);
  return (
    <Row
      icon={Bandage}
      tone="error"
      title={incident.childName}
      subtitle={joinDetails(incident.typeLabel, details)}
      onPress={() => router.push(`/reports/incidents/${incident.id}`)}
    >
      <TagRow>
        <SeverityTag severity={incident.severity} />
        {incident.isAbuseSuspected && <RestrictedTag />}
      </TagRow>
    </Row>
  );
}

export function SubmittedAssessmentRow({ assessment }: { assessment: AssessmentSummary }): ReactNode {
  const { t } = useTranslation();
  const { id, childName, templateName, term } = assessment;
  const details = useSubmissionDetails(assessment);
  return (
    <Row
      icon={FileText}
      title={childName}
      subtitle={`${joinDetails(templateName, t('common.term', { term }))}\n${details}`}
      onPress={() => router.push(`/reports/assessments/${id}`)}
    />
  );
}

interface SubmittedBabyReportRowProps {
  report: BabyReportSummary;
  isSelected: boolean;
  onToggle: () => void;
}

export function SubmittedBabyReportRow({ report, isSelected, onToggle }: SubmittedBabyReportRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { id, childName, childPhotoUrl, date, version, totals, photoIds } = report;
  const dateText = joinDetails(formatDate(date, 'dayMonth'), version > 1 && t('reports.version', { version }));
  const checkbox = (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('reports.select', { name: childName })}
      style={styles.checkbox}
      onPress={onToggle}
    >
      <Checkbox isChecked={isSelected} />
    </Touchable>
  );
  return (
    <>
      <Row
        leading={<Avatar name={childName} photoUrl={childPhotoUrl} />}
        title={childName}
        subtitle={`${dateText}\n${describeTotals(t, totals)}`}
        accessory={checkbox}
        onPress={() => router.push(`/baby-reports/${id}`)}
      >
        {totals.healthNoteCount > 0 && <HealthNoteTag totals={totals} />}
      </Row>
      {photoIds.length > 0 && (
        <View style={styles.photos}>
          <PhotoGrid photos={photoIds.map((mediaId) => ({ mediaId }))} size={56} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.small,
  },
  photos: { paddingLeft: 54, paddingBottom: spacing.gap },
});
