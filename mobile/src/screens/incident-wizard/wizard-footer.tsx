import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { useIsNarrowLayout } from '@/components/screen/window-size';
import { spacing } from '@/theme';

import type { WizardStep } from './section-overview-sheet';

interface WizardFooterProps {
  steps: WizardStep[];
  stepIndex: number;
  isSubmitting: boolean;
  onSelect: (stepIndex: number) => void;
  onNext: (stepIndex: number) => void;
  onSubmit: () => void;
  /** True once a submission was blocked. Next then leads only to the sections that block it, and to the last. */
  skipsFinishedSteps: boolean;
}

export function WizardFooter({
  steps,
  stepIndex,
  isSubmitting,
  skipsFinishedSteps,
  onSelect,
  onNext,
  onSubmit,
}: WizardFooterProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const blockingTitles = steps.filter(({ state }) => state === 'blocking').map(({ section }) => section.shortTitle);
  const nextIndex = steps.findIndex(
    ({ state }, index) =>
      index > stepIndex && (!skipsFinishedSteps || state === 'blocking' || index === steps.length - 1),
  );
  const nextStep = steps[nextIndex];
  return (
    <>
      {blockingTitles.length > 0 && (
        <Banner
          tone="error"
          icon={CircleAlert}
          message={t('incidents.wizard.blocked', { titles: blockingTitles.join(', ') })}
        />
      )}
      <View style={styles.buttons}>
        {stepIndex > 0 && (
          <Button variant="secondary" label={t('common.back')} onPress={() => onSelect(stepIndex - 1)} />
        )}
        <View style={styles.mainButton}>
          {nextStep ? (
            <Button
              label={
                isNarrow
                  ? t('incidents.wizard.nextShort')
                  : t('incidents.wizard.next', { title: nextStep.section.shortTitle })
              }
              onPress={() => onNext(nextIndex)}
            />
          ) : (
            <Button
              label={t(isNarrow ? 'incidents.wizard.submitShort' : 'reports.submit')}
              isLoading={isSubmitting}
              onPress={onSubmit}
            />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: spacing.small }, mainButton: { flex: 1 } });
