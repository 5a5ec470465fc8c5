import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildRecord, NewChild, SchoolClass } from '@/api/types';
import { pickChangedValues } from '@/components/form/changed-values';
import { QueryScreen } from '@/components/states/query-content';
import { useChildRecord, useUpdateChild } from '@/hooks/use-children';
import { useClasses } from '@/hooks/use-classes';
import { combineQueries } from '@/hooks/use-screen-query';
import { navigateBack } from '@/lib/navigation';

import { ChildForm } from './child-form';

function EditChildForm({ child, classes }: { child: ChildRecord; classes: SchoolClass[] }): ReactNode {
  const { t } = useTranslation();
  const updateChild = useUpdateChild(child.id);
  const defaultValues: NewChild = {
    ...child,
    allergies: child.allergies ?? '',
    medicalAid: child.medicalAid ?? '',
    idNumber: child.idNumber ?? '',
    leavingDate: child.leavingDate ?? undefined,
  };

  async function saveChild(values: NewChild): Promise<void> {
    const changes = pickChangedValues(values, defaultValues);
    if (changes) await updateChild.mutateAsync(changes);
    navigateBack();
  }

  return <ChildForm title={t('children.edit')} classes={classes} defaultValues={defaultValues} onSubmit={saveChild} />;
}

export function EditChildScreen(): ReactNode {
  const { t } = useTranslation();
  const { childId } = useLocalSearchParams<{ childId: string }>();
  const query = combineQueries(useChildRecord(childId), useClasses());
  return (
    <QueryScreen query={query} title={t('children.edit')} skeleton="form">
      {([child, classes]) => <EditChildForm child={child} classes={classes} />}
    </QueryScreen>
  );
}
