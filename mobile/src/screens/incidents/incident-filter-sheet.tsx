import Bandage from 'lucide-react-native/icons/bandage';
import Blocks from 'lucide-react-native/icons/blocks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { DividedRows } from '@/components/card';
import type { Option } from '@/components/option';
import { SelectRow } from '@/components/select-row';
import { Sheet } from '@/components/sheet';
import { useClasses } from '@/hooks/use-classes';
import { type IncidentFilter, useIncidentForm } from '@/hooks/use-incidents';

interface IncidentFilterSheetProps {
  filter: IncidentFilter;
  onChange: (filter: IncidentFilter) => void;
  onClose: () => void;
}

export function IncidentFilterSheet({ filter, onChange, onClose }: IncidentFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const classes = useClasses().data ?? [];
  const fields = useIncidentForm().data?.sections.find(({ key }) => key === 'classification')?.fields ?? [];
  const getFieldOptions = (fieldKey: string): Option<string | boolean>[] =>
    fields.find(({ key }) => key === fieldKey)?.options ?? [];
  const criteria = [
    {
      name: 'classId',
      icon: Blocks,
      tone: 'primary',
      options: classes.map(({ id, name }) => ({ value: id, label: name })),
    },
    { name: 'type', icon: Bandage, tone: 'error', options: getFieldOptions('type') },
    { name: 'severity', icon: TriangleAlert, tone: 'warning', options: getFieldOptions('severity') },
  ] as const;
  return (
    <Sheet title={t('incidents.filter.title')} onClose={onClose}>
      <DividedRows>
        {criteria.map(({ name, options, ...appearance }) => (
          <SelectRow<string | boolean | undefined>
            key={name}
            {...appearance}
            title={t(`incidents.filter.${name}`)}
            options={[{ value: undefined, label: t('incidents.filter.all') }, ...options]}
            value={filter[name]}
            onChange={(value) => onChange({ ...filter, [name]: value })}
          />
        ))}
      </DividedRows>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
