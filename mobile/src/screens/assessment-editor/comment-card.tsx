import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Assessment, Language } from '@/api/types';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Input } from '@/components/form/input';
import { Text } from '@/components/text';
import { useGenerateComment } from '@/hooks/use-ai';

import { AiDraft } from '../ai/ai-draft';
import { RecordButton } from '../observations/recorder-panel';
import { COMMENT_FIELDS, type CommentAutosave } from './use-comment-autosave';
import type { CommentDrafts } from './use-comment-drafts';

const MAX_COMMENT_LENGTH = 4000;

interface CommentCardProps {
  assessment: Assessment;
  autosave: CommentAutosave;
  drafts: CommentDrafts;
  onRecord?: () => void;
}

function CommentInput({
  assessment,
  autosave,
  drafts,
  language,
  onRecord,
}: CommentCardProps & { language: Language }): ReactNode {
  const { t } = useTranslation();
  // While the user types, this text takes precedence over the saved comment, which lags behind it.
  const [typedText, setTypedText] = useState<string>();
  const generateComment = useGenerateComment(assessment.id, language);
  const isEditable = assessment.allowedActions.includes('edit');
  const commentText = typedText ?? assessment[COMMENT_FIELDS[language]];
  const label = t('assessments.commentIn', { language: t(`common.languages.${language}`) });

  function handleChangeText(text: string): void {
    setTypedText(text);
    autosave.scheduleSave(language, text);
  }

  function commitText(): void {
    autosave.saveNow();
    setTypedText(undefined);
  }

  function acceptDraft(text: string): void {
    // The other language's input keeps its focus, and can have a scheduled save.
    autosave.saveNow();
    autosave.scheduleSave(language, text);
    commitText();
  }

  return (
    <>
      <Text variant="rowTitle">{label}</Text>
      <Input
        aria-label={label}
        multiline
        maxLength={MAX_COMMENT_LENGTH}
        placeholder={t('assessments.commentPlaceholder')}
        readOnly={!isEditable}
        value={commentText}
        onChangeText={handleChangeText}
        onBlur={commitText}
      />
      {isEditable && (
        <AiDraft
          generateText={generateComment}
          draftText={drafts.texts[language]}
          onChangeDraft={(text) => drafts.setText(language, text)}
          currentText={commentText}
          maxLength={MAX_COMMENT_LENGTH}
          onAccept={acceptDraft}
          otherButton={onRecord && <RecordButton onPress={onRecord} />}
        />
      )}
    </>
  );
}

export function CommentCard({ onRecord, ...inputProps }: CommentCardProps): ReactNode {
  const { t } = useTranslation();
  const { assessment } = inputProps;
  const otherLanguage = assessment.outputLanguage === 'en' ? 'af' : 'en';
  const isReadByGuardian = assessment.guardianLanguages.includes(otherLanguage);
  // Fixed at mount, so that the input does not vanish when its text is deleted.
  const [hadOtherComment] = useState(assessment[COMMENT_FIELDS[otherLanguage]] !== '');
  return (
    <Card>
      <CommentInput {...inputProps} language={assessment.outputLanguage} onRecord={onRecord} />
      {isReadByGuardian && (
        <Banner
          tone="accent"
          icon={Languages}
          message={t('assessments.guardianReads', { language: t(`common.languages.${otherLanguage}`) })}
        />
      )}
      {(isReadByGuardian || hadOtherComment) && <CommentInput {...inputProps} language={otherLanguage} />}
    </Card>
  );
}
