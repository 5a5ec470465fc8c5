import { router } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BabyEntryType, ChildSummary } from '@/api/types';
import { ActionGrid } from '@/components/action-grid';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import type { BabyTimeline } from '@/hooks/use-baby-reports';

import { ReportStatusBanner } from '../reports/report-status-banner';
import { REPORT_STATUS_APPEARANCES } from '../reports/report-status-tag';
import { ENTRY_APPEARANCES, ENTRY_TYPES } from './entry-appearances';

function StatusBanner({ timeline: { report, status } }: { timeline: BabyTimeline }): ReactNode {
  const { t } = useTranslation();
  if (!report || status === 'draft') return null;
  if (status === 'returned') return <ReportStatusBanner reportType="baby-reports" report={report} />;
  return (
    <Banner
      {...REPORT_STATUS_APPEARANCES[status]}
      message={t(status === 'submitted' ? 'babyReports.changeReopens' : 'babyReports.changeRevises')}
      action={{ label: t('babyReports.open'), onPress: () => router.push(`/baby-reports/${report.id}`) }}
    />
  );
}

interface TimelineHeaderProps {
  child: ChildSummary;
  timeline: BabyTimeline;
  onAdd: (type: BabyEntryType) => void;
}

export function TimelineHeader({ child, timeline, onAdd }: TimelineHeaderProps): ReactNode {
  const { t } = useTranslation();
  const actions = ENTRY_TYPES.map((type) => ({
    ...ENTRY_APPEARANCES[type],
    ...(type === 'photo' && !child.hasPhotoConsent && { icon: CameraOff, isDisabled: true }),
    label: t(`babyReports.entryTypes.${type}`),
    onPress: () => onAdd(type),
  }));
  return (
    <>
      <StatusBanner timeline={timeline} />
      {child.allergies && (
        <Banner tone="error" icon={TriangleAlert} title={t('children.allergies')} message={child.allergies} />
      )}
      <Card>
        <ActionGrid actions={actions} />
        {!child.hasPhotoConsent && (
          <Text variant="caption" color="textSecondary" isCentered>
            {t('consents.missing', { name: child.firstName })}
          </Text>
        )}
      </Card>
    </>
  );
}
