import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GeneratedText } from '@/api/types';
import { Button } from '@/components/button';
import { ErrorBanner } from '@/components/form/error-banner';
import { FieldFrame, type FieldFrameProps } from '@/components/form/field-frame';
import { Input } from '@/components/form/input';
import { Columns } from '@/components/layout';
import { Tag } from '@/components/tag';
import type { Mutation } from '@/hooks/types';
import { useAiFeatures } from '@/hooks/use-ai';
import { appendParagraph } from '@/lib/text';
import { radii, spacing, tones } from '@/theme';

interface AiDraftProps extends Pick<FieldFrameProps, 'errorMessage' | 'fieldRef'> {
  generateText: Mutation<undefined, GeneratedText>;
  /** Null while no draft is under review. */
  draftText: string | null;
  onChangeDraft: (draftText: string | null) => void;
  /** The text of the field that the draft is for. */
  currentText: string;
  maxLength: number;
  onAccept: (text: string) => void;
  /** Shown beside the button that asks for a draft. */
  otherButton?: ReactNode;
}

/** Asks for a draft and shows it for review. The field's own text changes only when the teacher accepts the draft. */
export function AiDraft({
  generateText,
  draftText,
  onChangeDraft,
  currentText,
  maxLength,
  onAccept,
  otherButton,
  errorMessage,
  fieldRef,
}: AiDraftProps): ReactNode {
  const { t } = useTranslation();
  const { canGenerate } = useAiFeatures();
  const hasText = currentText.trim() !== '';
  const combinedText = appendParagraph(currentText, draftText ?? '');

  function acceptText(text: string): void {
    onAccept(text);
    onChangeDraft(null);
  }

  if (!canGenerate && draftText === null) return otherButton;
  return (
    <>
      {draftText !== null && (
        <View style={styles.draft}>
          <Tag tone="accent" icon={Sparkles} label={t('ai.pleaseReview')} />
          <FieldFrame label={t('ai.editHint')} errorMessage={errorMessage} fieldRef={fieldRef}>
            <Input
              aria-label={t('ai.draft')}
              multiline
              maxLength={maxLength}
              value={draftText}
              isInvalid={errorMessage !== undefined}
              onChangeText={onChangeDraft}
            />
          </FieldFrame>
          <Button
            variant="secondary"
            icon={Check}
            label={t(hasText ? 'ai.replaceText' : 'ai.useDraft')}
            isDisabled={draftText.trim() === ''}
            onPress={() => acceptText(draftText)}
          />
          <Columns>
            {hasText && combinedText.length <= maxLength && (
              <Button variant="link" icon={Plus} label={t('ai.addToText')} onPress={() => acceptText(combinedText)} />
            )}
            <Button variant="link" label={t('common.discard')} onPress={() => onChangeDraft(null)} />
          </Columns>
        </View>
      )}
      <ErrorBanner error={generateText.error} />
      <Columns>
        {otherButton}
        <Button
          variant="tonal"
          icon={Sparkles}
          label={t(draftText === null ? 'ai.write' : 'ai.writeAgain')}
          isLoading={generateText.isPending}
          onPress={() => generateText.mutate(undefined, { onSuccess: ({ text }) => onChangeDraft(text) })}
        />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  draft: {
    gap: spacing.small,
    padding: spacing.small,
    borderRadius: radii.medium,
    backgroundColor: tones.accent.container,
  },
});
