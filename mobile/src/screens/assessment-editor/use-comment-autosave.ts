import type { Assessment, Language } from '@/api/types';
import { useEditAssessment } from '@/hooks/use-assessments';
import { useAutosave } from '@/hooks/use-autosave';

export const COMMENT_FIELDS = { en: 'commentEn', af: 'commentAf' } as const;

export interface CommentAutosave {
  /** Replaces a scheduled save, also one of the other language. */
  scheduleSave: (language: Language, text: string) => void;
  saveNow: () => void;
}

export function useCommentAutosave({ id, childName }: Assessment): CommentAutosave {
  const scheduleEdit = useAutosave(useEditAssessment(id, childName));
  return {
    scheduleSave: (language, text) => scheduleEdit({ comments: { [COMMENT_FIELDS[language]]: text } }),
    saveNow: scheduleEdit.flush,
  };
}
