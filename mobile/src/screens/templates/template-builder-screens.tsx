import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/states/query-content';
import { useTemplate } from '@/hooks/use-templates';
import { navigateBack } from '@/lib/navigation';

import { TemplateBuilder } from './template-builder';

export function NewTemplateScreen(): ReactNode {
  return <TemplateBuilder defaultValues={{ name: '', skillIds: [] }} onSaved={navigateBack} />;
}

export function EditTemplateScreen(): ReactNode {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  return (
    <QueryScreen query={useTemplate(templateId)}>
      {({ name, skillIds }) => (
        <TemplateBuilder templateId={templateId} defaultValues={{ name, skillIds }} onSaved={navigateBack} />
      )}
    </QueryScreen>
  );
}

export function CopyTemplateScreen(): ReactNode {
  const { t } = useTranslation();
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  return (
    <QueryScreen query={useTemplate(templateId)}>
      {({ name, skillIds }) => (
        <TemplateBuilder
          defaultValues={{ name: t('templates.copyName', { name }), skillIds }}
          onSaved={() => router.dismissTo('/templates')}
        />
      )}
    </QueryScreen>
  );
}
