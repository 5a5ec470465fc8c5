import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/request-error';
import type { IncidentForm, IncidentSection } from '@/api/types';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { type IncidentDraft, useIncidentEditor } from '@/hooks/use-incident-draft';
import { useMarkRecordRead } from '@/hooks/use-notifications';
import { useSubmitReport } from '@/hooks/use-reports';
import { refetchActiveQueries } from '@/hooks/use-screen-query';
import { navigateBack } from '@/lib/navigation';
import { showErrorToast, showToast } from '@/store/toast';

import { ReportStatusBanner } from '../reports/report-status-banner';
import { findFieldProblem, getSectionState, getShownFields } from './form-rules';
import { SectionForm } from './section-form';
import type { WizardStep } from './section-overview-sheet';
import { useBackButtonSteps } from './use-back-button-steps';
import { WizardFooter } from './wizard-footer';
import { WizardHeader } from './wizard-header';

export function IncidentWizard({ draft, form }: { draft: IncidentDraft; form: IncidentForm }): ReactNode {
  const { t } = useTranslation();
  const editor = useIncidentEditor(draft);
  const { incident } = editor;
  const submitReport = useSubmitReport({ reportType: 'incidents', reportId: incident.id });
  const firstMissingSection = form.sections.find((section) => getSectionState(incident, section) === 'missing');
  const [position, setPosition] = useState<{ stepIndex: number; fieldKey?: string }>({
    stepIndex: firstMissingSection ? form.sections.indexOf(firstMissingSection) : form.sections.length - 1,
  });
  const [wasBlocked, setWasBlocked] = useState(false);
  const currentSection = form.sections[position.stepIndex];
  const isFieldHighlighted = position.fieldKey !== undefined;

  function selectStep(stepIndex: number): void {
    editor.saveNow();
    setPosition({ stepIndex });
  }

  function highlightMissingField(section: IncidentSection): void {
    const field = getShownFields(incident.sections, section).find((candidate) =>
      findFieldProblem(incident, section, candidate),
    );
    setPosition({ stepIndex: form.sections.indexOf(section), fieldKey: field?.key });
  }

  /** A question can be out of view on a small phone, so the first tap points out one that is unanswered. */
  function advanceToStep(stepIndex: number): void {
    const isMissing = currentSection !== undefined && getSectionState(incident, currentSection) === 'missing';
    if (isMissing && !isFieldHighlighted) highlightMissingField(currentSection);
    else selectStep(stepIndex);
  }

  function openBlockingSection(section: IncidentSection): void {
    setWasBlocked(true);
    highlightMissingField(section);
  }

  function handleError(error: Error): void {
    showErrorToast(error);
    if (!hasErrorCode(error, 'INCIDENT_INCOMPLETE')) return;
    // The server disagrees with this phone's copy, so the draft was changed elsewhere.
    void refetchActiveQueries();
    const section = form.sections.find(({ key }) => error.details?.missingSections?.includes(key));
    if (section) openBlockingSection(section);
  }

  function handleSubmitted(): void {
    showToast(t('reports.submittedToast'));
    navigateBack();
  }

  function submitIncident(): void {
    editor.saveNow();
    if (firstMissingSection) openBlockingSection(firstMissingSection);
    else submitReport.mutate({}, { onSuccess: handleSubmitted, onError: handleError });
  }

  useMarkRecordRead(draft);
  useBackButtonSteps(position.stepIndex, selectStep);

  const steps = form.sections.map((section): WizardStep => {
    const state = getSectionState(incident, section);
    return { section, state: wasBlocked && state === 'missing' ? 'blocking' : state };
  });
  const stepProps = { steps, stepIndex: position.stepIndex, onSelect: selectStep };
  return (
    <Screen
      header={<WizardHeader {...stepProps} incident={incident} />}
      footer={
        <WizardFooter
          {...stepProps}
          skipsFinishedSteps={wasBlocked}
          isSubmitting={submitReport.isPending}
          onNext={advanceToStep}
          onSubmit={submitIncident}
        />
      }
    >
      <ScrollBody key={position.stepIndex}>
        {incident.returnReason && (
          <ReportStatusBanner reportType="incidents" report={{ ...incident, status: 'draft' }} />
        )}
        {currentSection && (
          <SectionForm
            editor={editor}
            form={form}
            section={currentSection}
            showsMissing={wasBlocked || isFieldHighlighted}
            scrollTarget={position.fieldKey}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
