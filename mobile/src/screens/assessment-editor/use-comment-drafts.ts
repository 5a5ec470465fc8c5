import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import type { Language } from '@/api/types';
import { confirmDiscard } from '@/components/form/confirm-discard';

import { type AiDraftTexts, NO_AI_DRAFTS } from '../ai/draft-texts';

export interface CommentDrafts {
  texts: AiDraftTexts;
  hasDraft: boolean;
  setText: (language: Language, text: string | null) => void;
  discardDrafts: () => void;
}

/** Holds the AI drafts that the teacher has neither accepted nor discarded. Leaving the editor with one asks first. */
export function useCommentDrafts(): CommentDrafts {
  const navigation = useNavigation();
  const [texts, setTexts] = useState(NO_AI_DRAFTS);
  const hasDraft = Object.values(texts).some((text) => text !== null);
  usePreventRemove(hasDraft, ({ data }) => confirmDiscard(() => navigation.dispatch(data.action)));
  return {
    texts,
    hasDraft,
    setText: (language, text) => setTexts((previousTexts) => ({ ...previousTexts, [language]: text })),
    discardDrafts: () => setTexts(NO_AI_DRAFTS),
  };
}
