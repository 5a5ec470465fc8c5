import { router, useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { MenuButton } from '@/components/menu-button';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { QueryScreen } from '@/components/states/query-content';
import { Text } from '@/components/text';
import { combineQueries } from '@/hooks/use-screen-query';
import { useDeleteTemplate, useTemplate } from '@/hooks/use-templates';
import { navigateBack } from '@/lib/navigation';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';
import { spacing } from '@/theme';

import { LibraryNotice } from './library-notice';
import { groupByArea } from './skill-library';
import { useSkillLibrary } from './use-skill-library';

export function TemplateScreen(): ReactNode {
  const { t } = useTranslation();
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  const query = combineQueries(useTemplate(templateId), useSkillLibrary());
  const deleteTemplate = useDeleteTemplate(templateId);
  const openCopy = (): void => router.push(`/templates/${templateId}/copy`);

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('templates.deleteTitle'),
      message: t('templates.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => deleteTemplate.mutate(undefined, { onSuccess: navigateBack, onError: showErrorToast }),
    });
  }

  const menuItems = [
    { title: t('templates.copy'), icon: Copy, onPress: openCopy },
    { title: t('common.delete'), icon: Trash, tone: 'error' as const, onPress: confirmDeletion },
  ];
  const copyButton = <Button icon={Copy} label={t('templates.copy')} onPress={openCopy} />;
  const editButton = (
    <Button
      icon={PencilLine}
      label={t('templates.edit')}
      onPress={() => router.push(`/templates/${templateId}/edit`)}
    />
  );
  return (
    <QueryScreen query={query}>
      {([{ name, skillCount, skillIds, isBuiltIn }, library]) => (
        <Screen
          header={
            <Header
              title={name}
              subtitle={t('assessments.skillCount', { count: skillCount })}
              action={!isBuiltIn && <MenuButton title={name} items={menuItems} />}
            />
          }
          footer={isBuiltIn ? copyButton : editButton}
        >
          <ListBody
            sections={groupByArea(library.getSkills(skillIds))}
            getKey={(skill) => skill.id}
            renderItem={(skill) => <Text style={styles.skill}>{skill.text}</Text>}
            header={<LibraryNotice />}
            onRefresh={query.refetch}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ skill: { paddingVertical: spacing.gap } });
