import { router, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RedFlag } from '@/api/types';
import { Button } from '@/components/button';
import { pickChangedValues } from '@/components/form/changed-values';
import { FormScreen } from '@/components/form/form-screen';
import { QueryScreen } from '@/components/states/query-content';
import { useWritingLanguages } from '@/hooks/use-ai';
import { useChild } from '@/hooks/use-children';
import { useCreateRedFlag, useDeleteRedFlag, useRedFlag, useUpdateRedFlag } from '@/hooks/use-red-flags';
import { combineQueries } from '@/hooks/use-screen-query';
import { formatFullName } from '@/lib/names';
import { navigateBack } from '@/lib/navigation';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';

import { NO_AI_DRAFTS } from '../ai/draft-texts';
import { ChooseChildScreen } from '../children/choose-child-screen';
import { RedFlagFields, type RedFlagValues } from './red-flag-fields';

type StoredValues = Omit<RedFlagValues, 'aiDrafts'>;

function pickStoredValues({ description, parentSuggestionEn, parentSuggestionAf, status }: StoredValues): StoredValues {
  return { description, parentSuggestionEn, parentSuggestionAf, status };
}

function NewRedFlagForm(subject: { childId: string; skillId?: string; skillText?: string }): ReactNode {
  const { t } = useTranslation();
  const { childId, skillId } = subject;
  const query = combineQueries(useChild(childId), useWritingLanguages(childId));
  const createRedFlag = useCreateRedFlag();
  const form = useForm<RedFlagValues>({
    defaultValues: {
      description: '',
      parentSuggestionEn: '',
      parentSuggestionAf: '',
      status: 'open',
      aiDrafts: NO_AI_DRAFTS,
    },
  });
  return (
    <QueryScreen query={query} title={t('redFlags.new')} skeleton="form">
      {([child, languages]) => (
        <FormScreen
          form={form}
          title={formatFullName(child)}
          subtitle={t('redFlags.new')}
          onSubmit={(values) =>
            createRedFlag.mutateAsync({ ...pickStoredValues(values), childId, skillId }).then(navigateBack)
          }
        >
          <RedFlagFields form={form} subject={subject} languages={languages} />
        </FormScreen>
      )}
    </QueryScreen>
  );
}

export function NewRedFlagScreen(): ReactNode {
  const { t } = useTranslation();
  const { childId, skillId, skillText } = useLocalSearchParams<{
    childId?: string;
    skillId?: string;
    skillText?: string;
  }>();
  if (childId) return <NewRedFlagForm childId={childId} skillId={skillId} skillText={skillText} />;
  return <ChooseChildScreen title={t('redFlags.new')} onSelect={(child) => router.setParams({ childId: child.id })} />;
}

function EditRedFlagForm({ redFlag }: { redFlag: RedFlag }): ReactNode {
  const { t } = useTranslation();
  const { id, childId, childName, authorName } = redFlag;
  const languagesQuery = useWritingLanguages(childId);
  const updateRedFlag = useUpdateRedFlag(id);
  const deleteRedFlag = useDeleteRedFlag(id);
  const savedValues = pickStoredValues(redFlag);
  // The form opens on cached values, and takes a colleague's later edits for the fields that this user has not changed.
  const form = useForm<RedFlagValues>({
    values: { ...savedValues, aiDrafts: NO_AI_DRAFTS },
    resetOptions: { keepDirtyValues: true },
  });

  async function saveChanges(values: RedFlagValues): Promise<void> {
    const changes = pickChangedValues(pickStoredValues(values), savedValues);
    if (changes) await updateRedFlag.mutateAsync(changes);
    navigateBack();
  }

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('redFlags.deleteTitle'),
      message: t('redFlags.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => deleteRedFlag.mutate(undefined, { onSuccess: navigateBack, onError: showErrorToast }),
    });
  }

  return (
    <QueryScreen query={languagesQuery} title={childName} skeleton="form">
      {(languages) => (
        <FormScreen
          form={form}
          title={childName}
          subtitle={t('redFlags.raisedBy', { name: authorName })}
          onSubmit={saveChanges}
        >
          <RedFlagFields form={form} subject={redFlag} languages={languages} />
          {redFlag.isDeletable && (
            <Button
              variant="dangerTonal"
              icon={Trash}
              label={t('common.delete')}
              isLoading={deleteRedFlag.isPending}
              onPress={confirmDeletion}
            />
          )}
        </FormScreen>
      )}
    </QueryScreen>
  );
}

export function EditRedFlagScreen(): ReactNode {
  const { redFlagId } = useLocalSearchParams<{ redFlagId: string }>();
  return (
    <QueryScreen query={useRedFlag(redFlagId)} skeleton="form">
      {(redFlag) => <EditRedFlagForm redFlag={redFlag} />}
    </QueryScreen>
  );
}
