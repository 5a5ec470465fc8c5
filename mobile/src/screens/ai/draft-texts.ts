import type { Language } from '@/api/types';

/** Null for a language that has no draft under review. */
export type AiDraftTexts = Record<Language, string | null>;

export const NO_AI_DRAFTS: AiDraftTexts = { en: null, af: null };
