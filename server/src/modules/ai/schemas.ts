import { z } from 'zod';

import { languageSchema } from '../../http/schemas.ts';

export const aiServicesSchema = z
  .object({ hasCommentGenerator: z.boolean(), hasTranscriber: z.boolean() })
  .meta({ id: 'AiServices' });
export type AiServices = z.output<typeof aiServicesSchema>;

export const writingLanguagesSchema = z
  .object({ outputLanguage: languageSchema, guardianLanguages: z.array(languageSchema) })
  .meta({ id: 'WritingLanguages' });
export type WritingLanguages = z.output<typeof writingLanguagesSchema>;

export const languageChoiceSchema = z.object({ language: languageSchema.optional() });

export const generatedTextSchema = z
  .object({ text: z.string(), language: languageSchema })
  .meta({ id: 'GeneratedText' });
export type GeneratedText = z.output<typeof generatedTextSchema>;
