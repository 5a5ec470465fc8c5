import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NewChild, SchoolClass } from '@/api/types';
import { Card } from '@/components/card';
import { ChoiceField, SelectField } from '@/components/form/choice-fields';
import { IdNumberField, NameField } from '@/components/form/contact-fields';
import { DateTimeField } from '@/components/form/date-time-field';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { SectionHeading } from '@/components/section-heading';
import { LANGUAGE_OPTIONS } from '@/i18n/i18n';
import { getSchoolDate } from '@/lib/clock';

import { createClassOptions } from '../classes/class-options';

interface ChildFormProps {
  title: string;
  defaultValues: NewChild;
  classes: SchoolClass[];
  onSubmit: (values: NewChild) => Promise<void>;
}

export function ChildForm({ title, defaultValues, classes, onSubmit }: ChildFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues });
  const today = getSchoolDate();
  const isArchived = defaultValues.status === 'archived';
  return (
    <FormScreen form={form} title={title} onSubmit={onSubmit}>
      <Card>
        <NameField form={form} name="firstName" nextName="lastName" label={t('children.firstName')} />
        <NameField form={form} name="lastName" label={t('children.lastName')} />
        <DateTimeField
          form={form}
          name="dateOfBirth"
          mode="date"
          label={t('children.dateOfBirth')}
          maximumDate={today}
        />
        {!isArchived && (
          <SelectField form={form} name="classId" label={t('classes.class')} options={createClassOptions(t, classes)} />
        )}
        <ChoiceField form={form} name="language" label={t('common.language')} options={LANGUAGE_OPTIONS} />
        <DateTimeField form={form} name="enrolmentDate" mode="date" label={t('children.enrolmentDate')} />
        {isArchived && (
          <DateTimeField
            form={form}
            name="leavingDate"
            mode="date"
            label={t('children.leavingDate')}
            maximumDate={today}
          />
        )}
      </Card>
      <SectionHeading title={t('children.healthAndIdentity')} />
      <Card>
        <TextField
          form={form}
          name="allergies"
          nextName="medicalAid"
          label={t('children.allergies')}
          hint={t('children.allergiesHint')}
          isOptional
        />
        <TextField
          form={form}
          name="medicalAid"
          nextName="idNumber"
          label={t('children.medicalAid')}
          placeholder={t('children.medicalAidPlaceholder')}
          autoCorrect={false}
          isOptional
        />
        <IdNumberField form={form} name="idNumber" />
      </Card>
    </FormScreen>
  );
}
