import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import type { ButtonAction } from '@/components/button';

export function createImportAction(t: TFunction): ButtonAction {
  return { icon: FileSpreadsheet, label: t('classLists.import'), onPress: () => router.push('/children/import') };
}
