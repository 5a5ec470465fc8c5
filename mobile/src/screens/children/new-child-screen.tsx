import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassSummary, NewChild } from '@/api/types';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { QueryScreen } from '@/components/states/query-content';
import { useCreateChild } from '@/hooks/use-children';
import { useClasses } from '@/hooks/use-classes';
import { useInterfaceLanguage } from '@/hooks/use-language';
import { getSchoolDate } from '@/lib/clock';

import { NoClassesState } from '../classes/no-classes-state';
import { ChildForm } from './child-form';

const EMPTY_FIELDS = { firstName: '', lastName: '', dateOfBirth: '', allergies: '', medicalAid: '', idNumber: '' };

function getDefaultClassId(classes: ClassSummary[]): string {
  return classes.find((schoolClass) => schoolClass.isOwnClass || classes.length === 1)?.id ?? '';
}

export function NewChildScreen(): ReactNode {
  const { t } = useTranslation();
  const { classId } = useLocalSearchParams<{ classId?: string }>();
  const language = useInterfaceLanguage();
  const classesQuery = useClasses();
  const createChild = useCreateChild();
  const title = t('children.add');

  async function saveChild(values: NewChild): Promise<void> {
    const child = await createChild.mutateAsync(values);
    router.replace(`/children/${child.id}`);
  }

  if (classesQuery.data?.length === 0) {
    return (
      <Screen header={<Header title={title} />}>
        <ScrollBody>
          <NoClassesState />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <QueryScreen query={classesQuery} title={title} skeleton="form">
      {(classes) => (
        <ChildForm
          title={title}
          classes={classes}
          defaultValues={{
            ...EMPTY_FIELDS,
            language,
            classId: classId ?? getDefaultClassId(classes),
            enrolmentDate: getSchoolDate(),
          }}
          onSubmit={saveChild}
        />
      )}
    </QueryScreen>
  );
}
