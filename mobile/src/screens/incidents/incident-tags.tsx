import Lock from 'lucide-react-native/icons/lock';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IncidentSeverity, IncidentStage } from '@/api/types';
import type { IconAppearance } from '@/components/icon-tile';
import { Tag } from '@/components/tag';
import { spacing } from '@/theme';

import { REPORT_STATUS_APPEARANCES } from '../reports/report-status-tag';

export const STAGE_APPEARANCES: Record<IncidentStage, IconAppearance> = {
  draft: REPORT_STATUS_APPEARANCES.draft,
  submitted: REPORT_STATUS_APPEARANCES.submitted,
  unsigned: { icon: Signature, tone: 'warning' },
  acknowledged: REPORT_STATUS_APPEARANCES.acknowledged,
  restricted: { ...REPORT_STATUS_APPEARANCES.approved, tone: 'accent' },
};

export function StageTag({ stage }: { stage: IncidentStage }): ReactNode {
  const { t } = useTranslation();
  return <Tag {...STAGE_APPEARANCES[stage]} label={t(`incidents.stages.${stage}`)} />;
}

export function SeverityTag({ severity }: { severity: IncidentSeverity | null }): ReactNode {
  const { t } = useTranslation();
  return (
    severity && <Tag tone={severity === 'minor' ? 'neutral' : 'error'} label={t(`incidents.severities.${severity}`)} />
  );
}

export function RestrictedTag(): ReactNode {
  const { t } = useTranslation();
  return <Tag tone="accent" icon={Lock} label={t('incidents.restricted')} />;
}

export function TagRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.tags}>{children}</View>;
}

const styles = StyleSheet.create({
  tags: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny },
});
