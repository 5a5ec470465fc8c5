import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/states/query-content';
import { useIsReadOnlyPlan } from '@/hooks/use-account';
import { useIncidentForm } from '@/hooks/use-incidents';

import { ChooseChildScreen } from '../children/choose-child-screen';
import { useOpenNewIncident } from './use-open-new-incident';

export function NewIncidentScreen(): ReactNode {
  const { t } = useTranslation();
  const formQuery = useIncidentForm();
  const isReadOnlyPlan = useIsReadOnlyPlan();
  const openNewIncident = useOpenNewIncident(router.replace);
  if (isReadOnlyPlan) return <Redirect href="/incidents" />;
  return (
    <QueryScreen query={formQuery} title={t('incidents.new')}>
      {(form) => <ChooseChildScreen title={t('incidents.new')} onSelect={(child) => openNewIncident(child, form)} />}
    </QueryScreen>
  );
}
