import { Redirect, router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildSummary, IncidentForm } from '@/api/types';
import { QueryScreen } from '@/components/states/query-content';
import { useIsReadOnlyPlan } from '@/hooks/use-account';
import { startIncidentDraft } from '@/hooks/use-incident-draft';
import { useIncidentForm } from '@/hooks/use-incidents';
import { showErrorToast } from '@/store/toast';

import { ChooseChildScreen } from '../children/choose-child-screen';

export function NewIncidentScreen(): ReactNode {
  const { t } = useTranslation();
  const formQuery = useIncidentForm();
  const isReadOnlyPlan = useIsReadOnlyPlan();
  // Keeps a double tap from starting two drafts.
  const isStartingRef = useRef(false);

  async function openWizard(child: ChildSummary, form: IncidentForm): Promise<void> {
    if (isStartingRef.current) return;
    isStartingRef.current = true;
    try {
      router.replace(`/incidents/${await startIncidentDraft(child, form)}`);
    } catch (error) {
      isStartingRef.current = false;
      showErrorToast(error);
    }
  }

  if (isReadOnlyPlan) return <Redirect href="/incidents" />;
  return (
    <QueryScreen query={formQuery} title={t('incidents.new')}>
      {(form) => <ChooseChildScreen title={t('incidents.new')} onSelect={(child) => void openWizard(child, form)} />}
    </QueryScreen>
  );
}
