import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { QueryContent } from '@/components/states/query-content';
import { useTemplates } from '@/hooks/use-templates';

import { LibraryNotice } from './library-notice';
import { TemplateRow } from './template-row';

export function TemplateListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useTemplates();
  return (
    <Screen
      header={<Header title={t('templates.title')} />}
      footer={<Button icon={Plus} label={t('templates.new')} onPress={() => router.push('/templates/new')} />}
    >
      <QueryContent query={query}>
        {(templates) => (
          <ListBody
            sections={[
              { title: t('templates.custom'), items: templates.filter((template) => !template.isBuiltIn) },
              { title: t('templates.builtIn'), items: templates.filter((template) => template.isBuiltIn) },
            ]}
            getKey={(template) => template.id}
            renderItem={(template) => (
              <TemplateRow template={template} onPress={() => router.push(`/templates/${template.id}`)} />
            )}
            footer={<LibraryNotice />}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
