import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ChildSummary } from '@/api/types';
import { SelectField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useUpdateChild } from '@/hooks/use-children';
import { useClasses } from '@/hooks/use-classes';

import { createClassOptions } from '../classes/class-options';

export function RestoreChildSheet({ child, onClose }: { child: ChildSummary; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const classes = useClasses().data ?? [];
  const updateChild = useUpdateChild(child.id);
  // The child's former class may have been removed.
  const form = useForm({
    values: { classId: classes.find((schoolClass) => schoolClass.id === child.classId)?.id ?? '' },
  });
  return (
    <FormSheet
      form={form}
      title={t('children.restoreTitle', { name: child.firstName })}
      submitLabel={t('children.restore')}
      onSubmit={({ classId }) => updateChild.mutateAsync({ status: 'active', classId })}
      onClose={onClose}
    >
      <SelectField form={form} name="classId" label={t('classes.class')} options={createClassOptions(t, classes)} />
    </FormSheet>
  );
}
