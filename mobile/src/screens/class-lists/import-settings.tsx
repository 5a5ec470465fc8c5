import Blocks from 'lucide-react-native/icons/blocks';
import ColumnsIcon from 'lucide-react-native/icons/columns-3';
import Layers from 'lucide-react-native/icons/layers';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgeBand, ImportClass, ImportOptions, ImportPreview } from '@/api/types';
import { Banner } from '@/components/banner';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';
import { SelectRow } from '@/components/select-row';
import { joinDetails } from '@/lib/text';

import { AGE_BAND_APPEARANCES } from '../classes/age-bands';
import { createAgeBandOptions } from '../classes/class-options';
import { ColumnsSheet } from './columns-sheet';
import { DefaultClassSheet } from './default-class-sheet';

interface ImportSettingsProps {
  preview: ImportPreview;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

/** How the file is read: its sheet, its columns, and the class of rows that name none. */
export function ImportSettings({ preview, options, onChange }: ImportSettingsProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'columns' | 'defaultClass'>();
  const { sheetName, sheetNames, columns, missingFields, defaultClassName } = preview;
  const unusedHeaders = columns.filter(({ field }) => !field).map(({ header, letter }) => header || letter);
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      {missingFields.length > 0 && (
        <Banner
          tone="error"
          icon={TriangleAlert}
          message={t('classLists.missingColumns', {
            fields: missingFields.map((field) => t(`classLists.fields.${field}`)).join(', '),
          })}
          action={{ label: t('classLists.chooseColumns'), onPress: () => setOpenSheet('columns') }}
        />
      )}
      <RowCard>
        {sheetNames.length > 1 && (
          <SelectRow
            icon={Layers}
            tone="accent"
            title={t('classLists.sheet', {
              sheetNumber: sheetNames.indexOf(sheetName) + 1,
              sheetCount: sheetNames.length,
            })}
            options={sheetNames.map((name) => ({ value: name, label: name }))}
            value={sheetName}
            onChange={(name) => onChange({ sheetName: name })}
          />
        )}
        <Row
          icon={ColumnsIcon}
          title={t('classLists.columns')}
          subtitle={
            unusedHeaders.length > 0
              ? t('classLists.unusedColumns', { headers: unusedHeaders.join(', ') })
              : t('classLists.allColumnsUsed')
          }
          onPress={() => setOpenSheet('columns')}
        />
        {defaultClassName !== null && (
          <Row
            icon={Blocks}
            tone="warning"
            title={t('classLists.defaultClass')}
            subtitle={defaultClassName}
            onPress={() => setOpenSheet('defaultClass')}
          />
        )}
      </RowCard>
      {openSheet === 'columns' && (
        <ColumnsSheet
          columns={columns}
          onSave={(mappings) => onChange({ ...options, columns: mappings })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'defaultClass' && (
        <DefaultClassSheet
          className={defaultClassName ?? ''}
          onSave={(name) => onChange({ ...options, defaultClassName: name })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function NewClassesSection({
  classes,
  onChange,
}: {
  classes: ImportClass[];
  onChange: (className: string, ageBand: AgeBand) => void;
}): ReactNode {
  const { t } = useTranslation();
  if (classes.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('classLists.newClasses')} />
      <RowCard>
        {classes.map(({ name, ageBand, childCount }) => (
          <SelectRow
            key={name}
            {...AGE_BAND_APPEARANCES[ageBand]}
            title={joinDetails(name, t('children.count', { count: childCount }))}
            options={createAgeBandOptions(t)}
            value={ageBand}
            onChange={(selectedAgeBand) => onChange(name, selectedAgeBand)}
          />
        ))}
      </RowCard>
    </>
  );
}
