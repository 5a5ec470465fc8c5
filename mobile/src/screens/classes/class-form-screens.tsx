import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AgeBand, NewClass, SchoolClass } from '@/api/types';
import { Card, RowCard } from '@/components/card';
import { ChoiceField, SwitchField } from '@/components/form/choice-fields';
import { NameField } from '@/components/form/contact-fields';
import { FormScreen } from '@/components/form/form-screen';
import { QueryScreen } from '@/components/states/query-content';
import { useClass, useClasses, useSaveClass } from '@/hooks/use-classes';
import { getSchoolYear } from '@/lib/clock';
import { navigateBack } from '@/lib/navigation';

import { createAgeBandOptions } from './class-options';

function ClassForm({ schoolClass }: { schoolClass?: SchoolClass }): ReactNode {
  const { t } = useTranslation();
  const saveClass = useSaveClass(schoolClass?.id);
  const currentYear = getSchoolYear();
  const openClasses = useClasses().data ?? [];
  const hasRolledOver = openClasses.length > 0 && openClasses.every((openClass) => openClass.year > currentYear);
  const defaultYear = hasRolledOver ? currentYear + 1 : currentYear;
  const { name = '', ageBand, isBaby = false, year = defaultYear } = schoolClass ?? {};
  const form = useForm<NewClass>({ defaultValues: { name, ageBand, isBaby, year } });
  const years = [...new Set([year, currentYear, currentYear + 1])].sort();

  function suggestIsBaby(selectedAgeBand: AgeBand): void {
    form.setValue('isBaby', selectedAgeBand === '0-18m' || selectedAgeBand === '18-36m');
  }

  return (
    <FormScreen
      form={form}
      title={t(schoolClass ? 'classes.edit' : 'classes.add')}
      onSubmit={(values) => saveClass.mutateAsync(values).then(navigateBack)}
    >
      <Card>
        <NameField form={form} name="name" label={t('classes.name')} placeholder={t('classes.namePlaceholder')} />
        <ChoiceField
          form={form}
          name="ageBand"
          label={t('classes.ageBand')}
          options={createAgeBandOptions(t)}
          onSelect={suggestIsBaby}
        />
        <ChoiceField
          form={form}
          name="year"
          label={t('classes.year')}
          options={years.map((value) => ({ value, label: String(value) }))}
        />
      </Card>
      <RowCard>
        <SwitchField form={form} name="isBaby" label={t('classes.isBaby')} hint={t('classes.isBabyHint')} />
      </RowCard>
    </FormScreen>
  );
}

export function NewClassScreen(): ReactNode {
  return <ClassForm />;
}

export function EditClassScreen(): ReactNode {
  const { t } = useTranslation();
  const { classId } = useLocalSearchParams<{ classId: string }>();
  return (
    <QueryScreen query={useClass(classId)} title={t('classes.edit')} skeleton="form">
      {(schoolClass) => <ClassForm schoolClass={schoolClass} />}
    </QueryScreen>
  );
}
