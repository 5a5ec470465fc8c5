import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedRows } from '@/components/card';
import { Row } from '@/components/row';

/** Links to the templates and the red flags, for use inside a `RowCard`. */
export function LearningRows(): ReactNode {
  const { t } = useTranslation();
  return (
    <DividedRows>
      <Row icon={LibraryBig} tone="accent" title={t('templates.title')} onPress={() => router.push('/templates')} />
      <Row icon={Flag} tone="error" title={t('redFlags.title')} onPress={() => router.push('/red-flags')} />
    </DividedRows>
  );
}
