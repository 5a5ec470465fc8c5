import List from 'lucide-react-native/icons/list';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Header } from '@/components/screen/header';
import type { IncidentDraft } from '@/hooks/use-incident-draft';
import { navigateBack } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import { colors, radii } from '@/theme';

import { SectionOverviewSheet, type WizardStep } from './section-overview-sheet';

function getSegmentColor({ state }: WizardStep, isCurrent: boolean): string {
  if (state === 'blocking') return colors.error;
  if (isCurrent) return colors.primary;
  return state === 'complete' ? colors.success : colors.inputBorder;
}

interface WizardHeaderProps {
  incident: IncidentDraft;
  steps: WizardStep[];
  stepIndex: number;
  onSelect: (stepIndex: number) => void;
}

export function WizardHeader({ incident, steps, stepIndex, onSelect }: WizardHeaderProps): ReactNode {
  const { t } = useTranslation();
  const [isOverviewOpen, setIsOverviewOpen] = useState(false);
  const blockingCount = steps.filter(({ state }) => state === 'blocking').length;
  return (
    <>
      <Header
        title={steps[stepIndex]?.section.shortTitle}
        subtitle={joinDetails(
          incident.childName,
          t('incidents.wizard.position', { sectionNumber: stepIndex + 1, sectionCount: steps.length }),
        )}
        backButton={<IconButton icon={X} label={t('incidents.wizard.close')} onPress={navigateBack} />}
        action={
          <IconButton
            icon={List}
            label={t('incidents.wizard.overview')}
            badgeCount={blockingCount}
            onPress={() => setIsOverviewOpen(true)}
          />
        }
      />
      <View aria-hidden style={styles.progress}>
        {steps.map((step, index) => (
          <View
            key={step.section.key}
            style={[styles.segment, { backgroundColor: getSegmentColor(step, index === stepIndex) }]}
          />
        ))}
      </View>
      {isOverviewOpen && (
        <SectionOverviewSheet
          incidentId={incident.id}
          steps={steps}
          onSelect={onSelect}
          onClose={() => setIsOverviewOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 6, borderRadius: radii.round },
});
