import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderClock from 'lucide-react-native/icons/folder-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedRows } from '@/components/card';
import { Row } from '@/components/row';

/** A principal's links to the class list and the rollover, for use inside a `RowCard`. */
export function SchoolYearRows(): ReactNode {
  const { t } = useTranslation();
  return (
    <DividedRows>
      <Row
        icon={FileSpreadsheet}
        tone="success"
        title={t('classLists.importOrExport')}
        onPress={() => router.push('/children/import')}
      />
      <Row icon={CalendarSync} tone="warning" title={t('rollover.title')} onPress={() => router.push('/rollover')} />
    </DividedRows>
  );
}

export function ArchivedClassesRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      icon={FolderClock}
      tone="neutral"
      title={t('classes.archivedTitle')}
      onPress={() => router.push('/archived-classes')}
    />
  );
}
