import Flag from 'lucide-react-native/icons/flag';
import { Fragment, type ReactNode } from 'react';
import { useController, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RedFlag, SuggestionRequest, WritingLanguages } from '@/api/types';
import { Card, RowCard } from '@/components/card';
import { ChoiceField } from '@/components/form/choice-fields';
import { TextField } from '@/components/form/text-field';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useGenerateSuggestion } from '@/hooks/use-ai';

import { AiDraft } from '../ai/ai-draft';
import type { AiDraftTexts } from '../ai/draft-texts';
import { RED_FLAG_APPEARANCES, RED_FLAG_STATUSES } from './red-flag-statuses';

const MAX_TEXT_LENGTH = 2000;
const SUGGESTION_FIELDS = { en: 'parentSuggestionEn', af: 'parentSuggestionAf' } as const;

export interface RedFlagValues extends Pick<
  RedFlag,
  'description' | 'parentSuggestionEn' | 'parentSuggestionAf' | 'status'
> {
  /** Form values, so that a draft under review blocks saving and counts as an unsaved change. */
  aiDrafts: AiDraftTexts;
}

interface RedFlagFieldsProps {
  form: UseFormReturn<RedFlagValues>;
  subject: Pick<RedFlag, 'childId'> & Partial<Pick<RedFlag, 'skillId' | 'skillText'>>;
  languages: WritingLanguages;
}

function SuggestionDraft({
  form,
  request,
}: {
  form: UseFormReturn<RedFlagValues>;
  request: Required<SuggestionRequest>;
}): ReactNode {
  const { t } = useTranslation();
  const name = SUGGESTION_FIELDS[request.language];
  const generateSuggestion = useGenerateSuggestion(request);
  const currentText = useWatch({ control: form.control, name });
  const {
    field: { value: draftText, onChange: changeDraft, ref: fieldRef },
    fieldState,
  } = useController({
    control: form.control,
    name: `aiDrafts.${request.language}`,
    rules: { validate: (text) => text === null },
  });
  return (
    <AiDraft
      generateText={generateSuggestion}
      draftText={draftText}
      onChangeDraft={changeDraft}
      errorMessage={fieldState.invalid ? t('ai.decideFirst') : undefined}
      fieldRef={fieldRef}
      currentText={currentText}
      maxLength={MAX_TEXT_LENGTH}
      onAccept={(text) => form.setValue(name, text, { shouldDirty: true })}
    />
  );
}

export function RedFlagFields({
  form,
  subject: { childId, skillId, skillText },
  languages: { outputLanguage, guardianLanguages },
}: RedFlagFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { defaultValues } = useFormState({ control: form.control });
  const otherLanguage = outputLanguage === 'en' ? 'af' : 'en';
  const needsOtherLanguage =
    guardianLanguages.includes(otherLanguage) || Boolean(defaultValues?.[SUGGESTION_FIELDS[otherLanguage]]);
  const suggestionLanguages = needsOtherLanguage ? ([outputLanguage, otherLanguage] as const) : [outputLanguage];
  return (
    <>
      {skillText && (
        <RowCard>
          <Row icon={Flag} tone="error" title={skillText} />
        </RowCard>
      )}
      <Card>
        <TextField
          form={form}
          name="description"
          label={t('redFlags.description')}
          hint={t('observations.staffOnly')}
          placeholder={t('redFlags.descriptionPlaceholder')}
          maxLength={MAX_TEXT_LENGTH}
          multiline
        />
        <ChoiceField
          form={form}
          name="status"
          label={t('redFlags.status')}
          options={RED_FLAG_STATUSES.map((value) => ({
            ...RED_FLAG_APPEARANCES[value],
            value,
            label: t(`redFlags.statuses.${value}`),
          }))}
        />
      </Card>
      <Card>
        <Text role="heading" variant="rowTitle">
          {t('redFlags.forParents')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(skillId ? 'redFlags.skillSuggestionHint' : 'redFlags.generalSuggestionHint')}
        </Text>
        {suggestionLanguages.map((language) => (
          <Fragment key={language}>
            <TextField
              form={form}
              name={SUGGESTION_FIELDS[language]}
              label={t('redFlags.suggestionIn', { language: t(`common.languages.${language}`) })}
              maxLength={MAX_TEXT_LENGTH}
              multiline
              isOptional
            />
            {skillId && <SuggestionDraft form={form} request={{ childId, skillId, language }} />}
          </Fragment>
        ))}
      </Card>
    </>
  );
}
