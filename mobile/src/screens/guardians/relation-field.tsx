import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ContactRelation } from '@/api/types';
import { SelectField } from '@/components/form/choice-fields';
import type { FieldProps } from '@/components/form/use-field';

const RELATIONS: ContactRelation[] = [
  'grandparent',
  'aunt_or_uncle',
  'sibling',
  'nanny',
  'driver',
  'friend',
  'mother',
  'father',
  'guardian',
  'other',
];

/** For a pickup person or an emergency contact. */
export function RelationField<Values extends FieldValues>(
  props: Omit<FieldProps<Values, ContactRelation>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  const options = RELATIONS.map((value) => ({ value, label: t(`guardians.relations.${value}`) }));
  return <SelectField label={t('guardians.relation')} options={options} {...props} />;
}
