import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/chips';
import { NameField } from '@/components/form/contact-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useClasses } from '@/hooks/use-classes';

interface DefaultClassSheetProps {
  className: string;
  onSave: (className: string) => void;
  onClose: () => void;
}

const MAX_NAME_LENGTH = 100;

export function DefaultClassSheet({ className, onSave, onClose }: DefaultClassSheetProps): ReactNode {
  const { t } = useTranslation();
  const classNames = [...new Set(useClasses().data?.map(({ name }) => name))];
  const form = useForm({ defaultValues: { name: className } });
  const editedName = useWatch({ control: form.control, name: 'name' });
  return (
    <FormSheet
      form={form}
      title={t('classLists.defaultClass')}
      subtitle={t('classLists.defaultClassHint')}
      onSubmit={({ name }) => onSave(name)}
      onClose={onClose}
    >
      <NameField form={form} name="name" label={t('classes.name')} maxLength={MAX_NAME_LENGTH} />
      {classNames.length > 0 && (
        <Chips
          options={classNames.map((name) => ({ value: name, label: name }))}
          value={editedName}
          onChange={(name) => form.setValue('name', name, { shouldDirty: true, shouldValidate: true })}
        />
      )}
    </FormSheet>
  );
}
