import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NewTemplate, Template } from '@/api/types';
import { Button } from '@/components/button';
import { Chips } from '@/components/chips';
import { confirmDiscard } from '@/components/form/confirm-discard';
import { ErrorBanner } from '@/components/form/error-banner';
import { TextField } from '@/components/form/text-field';
import { useFormSubmission } from '@/components/form/use-form-submission';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { SearchField } from '@/components/search-field';
import { QueryContent } from '@/components/states/query-content';
import { useSaveTemplate } from '@/hooks/use-templates';
import { showToast } from '@/store/toast';

import { ChosenSkills } from './chosen-skills';
import { EMPTY_SKILL_FILTER } from './skill-library';
import { SkillPicker } from './skill-picker';
import { useSkillLibrary } from './use-skill-library';

const MAX_SKILL_COUNT = 500;

interface TemplateBuilderProps {
  /** The template to update. Without it, saving creates one. */
  templateId?: string;
  defaultValues: NewTemplate;
  onSaved: (template: Template) => void;
}

export function TemplateBuilder({ templateId, defaultValues, onSaved }: TemplateBuilderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const libraryQuery = useSkillLibrary();
  const saveTemplate = useSaveTemplate(templateId);
  const form = useForm({ defaultValues });
  const skillIds = useWatch({ control: form.control, name: 'skillIds' });
  const [tabName, setTabName] = useState<'library' | 'chosen'>(
    defaultValues.skillIds.length > 0 ? 'chosen' : 'library',
  );
  const [filter, setFilter] = useState(EMPTY_SKILL_FILTER);
  // A typed letter appears at once, and the list follows.
  const deferredFilter = useDeferredValue(filter);
  const { submitForm, isSubmitting, error, hasUnsavedChanges } = useFormSubmission(form, (values) =>
    saveTemplate.mutateAsync(values).then(onSaved),
  );
  usePreventRemove(hasUnsavedChanges, ({ data }) => confirmDiscard(() => navigation.dispatch(data.action)));
  const isPicking = tabName === 'library';

  function changeSkillIds(changedIds: string[]): void {
    if (changedIds.length > MAX_SKILL_COUNT) showToast(t('templates.tooManySkills', { limit: MAX_SKILL_COUNT }));
    else form.setValue('skillIds', changedIds, { shouldDirty: true });
  }

  const header = (
    <>
      <Header title={t(templateId ? 'templates.edit' : 'templates.new')} />
      <Chips
        options={[
          { value: 'library', label: t('templates.library') },
          { value: 'chosen', label: t('templates.chosen', { skillCount: skillIds.length }) },
        ]}
        value={tabName}
        onChange={setTabName}
      />
      {isPicking ? (
        <SearchField
          label={t('templates.search')}
          value={filter.searchText}
          onChange={(searchText) => setFilter({ ...filter, searchText })}
        />
      ) : (
        <TextField
          form={form}
          name="name"
          label={t('templates.name')}
          placeholder={t('templates.namePlaceholder')}
          maxLength={100}
        />
      )}
    </>
  );
  const mainAction = isPicking
    ? { icon: ArrowRight, label: t('templates.orderAndName'), onPress: () => setTabName('chosen') }
    : { label: t('common.save'), onPress: submitForm };
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button {...mainAction} isDisabled={skillIds.length === 0} isLoading={isSubmitting} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <QueryContent query={libraryQuery}>
        {(library) =>
          isPicking ? (
            <SkillPicker
              library={library}
              filter={deferredFilter}
              skillIds={skillIds}
              onChangeFilter={setFilter}
              onChange={changeSkillIds}
            />
          ) : (
            <ChosenSkills library={library} skillIds={skillIds} onChange={changeSkillIds} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
