import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ImportColumn, ImportField, ImportOptions } from '@/api/types';
import { DividedRows } from '@/components/card';
import { FormSheet } from '@/components/form/form-sheet';
import type { Option } from '@/components/option';
import { SelectRow } from '@/components/select-row';
import { joinDetails } from '@/lib/text';

interface ColumnsSheetProps {
  columns: ImportColumn[];
  onSave: (mappings: ImportOptions['columns']) => void;
  onClose: () => void;
}

/** A field has one column, so it is taken from the column that had it. */
function assignField(columns: ImportColumn[], index: number, field: ImportField | null): ImportColumn[] {
  return columns.map((column) => {
    if (column.index === index) return { ...column, field };
    return column.field === field ? { ...column, field: null } : column;
  });
}

export function ColumnsSheet({ columns, onSave, onClose }: ColumnsSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { columns } });
  const editedColumns = useWatch({ control: form.control, name: 'columns' });
  const fieldLabels = t('classLists.fields', { returnObjects: true });
  const options: Option<ImportField | null>[] = [
    { value: null, label: t('classLists.notImported') },
    ...(Object.keys(fieldLabels) as ImportField[]).map((value) => ({ value, label: fieldLabels[value] })),
  ];
  return (
    <FormSheet
      form={form}
      title={t('classLists.columns')}
      subtitle={t('classLists.columnsHint')}
      onSubmit={(values) => onSave(values.columns.map(({ index, field }) => ({ index, field })))}
      onClose={onClose}
    >
      <DividedRows>
        {editedColumns.map(({ index, letter, header, sample, field }) => (
          <SelectRow
            key={index}
            icon={field ? Check : Minus}
            tone={field ? 'success' : 'neutral'}
            title={joinDetails(letter, header, (!field || !header) && sample)}
            options={options}
            value={field}
            onChange={(value) =>
              form.setValue('columns', assignField(editedColumns, index, value), { shouldDirty: true })
            }
          />
        ))}
      </DividedRows>
    </FormSheet>
  );
}
