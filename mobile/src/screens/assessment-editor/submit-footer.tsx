import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/request-error';
import { Button } from '@/components/button';
import { useSubmitReport } from '@/hooks/use-reports';
import { navigateBack } from '@/lib/navigation';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast, showToast } from '@/store/toast';

import type { CommentDrafts } from './use-comment-drafts';

interface SubmitFooterProps {
  assessmentId: string;
  drafts: CommentDrafts;
  onBeforeSubmit: () => void;
}

export function SubmitFooter({ assessmentId, drafts, onBeforeSubmit }: SubmitFooterProps): ReactNode {
  const { t } = useTranslation();
  const submitReport = useSubmitReport({ reportType: 'assessments', reportId: assessmentId });

  function handleSubmitted(): void {
    showToast(t('reports.submittedToast'));
    navigateBack();
  }

  function confirmMissingTranslation(): void {
    requestConfirmation({
      title: t('assessments.missingTranslationTitle'),
      message: t('errors.codes.COMMENT_LANGUAGE_MISSING'),
      confirmLabel: t('assessments.sendAnyway'),
      cancelLabel: t('common.keepEditing'),
      onConfirm: () =>
        submitReport.mutate(
          { isMissingTranslationConfirmed: true },
          { onSuccess: handleSubmitted, onError: showErrorToast },
        ),
    });
  }

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'COMMENT_LANGUAGE_MISSING')) confirmMissingTranslation();
    else showErrorToast(error);
  }

  function submitAssessment(): void {
    drafts.discardDrafts();
    onBeforeSubmit();
    submitReport.mutate({}, { onSuccess: handleSubmitted, onError: handleError });
  }

  function confirmUnusedDraft(): void {
    requestConfirmation({
      title: t('ai.unusedTitle'),
      message: t('ai.unusedMessage'),
      confirmLabel: t('ai.sendWithout'),
      cancelLabel: t('common.keepEditing'),
      onConfirm: submitAssessment,
    });
  }

  return (
    <Button
      icon={Send}
      label={t('reports.submit')}
      isLoading={submitReport.isPending}
      onPress={drafts.hasDraft ? confirmUnusedDraft : submitAssessment}
    />
  );
}
