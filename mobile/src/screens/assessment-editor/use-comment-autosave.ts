import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import type { Assessment, Language } from '@/api/types';
import { useEditAssessment } from '@/hooks/use-assessments';

const SAVE_DELAY_MS = 1000;
const MAX_SAVE_DELAY_MS = 10_000;

export const COMMENT_FIELDS = { en: 'commentEn', af: 'commentAf' } as const;

export interface CommentAutosave {
  scheduleSave: (language: Language, text: string) => void;
  saveNow: () => void;
}

/** Queues a comment when typing pauses, when the app leaves the foreground, and when the editor closes. */
export function useCommentAutosave({ id, childName }: Assessment): CommentAutosave {
  const editAssessment = useEditAssessment(id, childName);
  const scheduleSave = useDebouncedCallback(
    (language: Language, text: string) => editAssessment({ comments: { [COMMENT_FIELDS[language]]: text } }),
    SAVE_DELAY_MS,
    { maxWait: MAX_SAVE_DELAY_MS },
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', scheduleSave.flush);
    return () => {
      subscription.remove();
      scheduleSave.flush();
    };
  }, [scheduleSave]);

  return { scheduleSave, saveNow: scheduleSave.flush };
}
