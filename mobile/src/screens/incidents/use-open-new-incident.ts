import { type Href, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import type { ChildSummary, IncidentForm } from '@/api/types';
import { startIncidentDraft } from '@/hooks/use-incident-draft';
import { showErrorToast } from '@/store/toast';

/** Returns a function that starts a draft and passes its route to `navigate`. A double tap starts one draft. */
export function useOpenNewIncident(navigate: (href: Href) => void): (child: ChildSummary, form: IncidentForm) => void {
  const isStartingRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isStartingRef.current = false;
    }, []),
  );

  async function openWizard(child: ChildSummary, form: IncidentForm): Promise<void> {
    if (isStartingRef.current) return;
    isStartingRef.current = true;
    try {
      navigate(`/incidents/${await startIncidentDraft(child, form)}`);
    } catch (error) {
      isStartingRef.current = false;
      showErrorToast(error);
    }
  }

  return (child, form) => void openWizard(child, form);
}
