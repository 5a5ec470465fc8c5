import { z } from 'zod';

import { cursorSchema } from '../../db/pagination.ts';
import { RED_FLAG_STATUSES } from '../../db/tables/red-flags.ts';
import { createListSchema, createPatchSchema, createTextSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { languageChoiceSchema } from '../ai/schemas.ts';

const redFlagStatusSchema = z.enum(RED_FLAG_STATUSES).meta({ id: 'RedFlagStatus' });

const editableFields = {
  description: createTextSchema(2000).min(1, 'required'),
  parentSuggestionEn: createTextSchema(2000).optional(),
  parentSuggestionAf: createTextSchema(2000).optional(),
  status: redFlagStatusSchema.optional(),
};

export const redFlagParamsSchema = z.object({ redFlagId: idSchema });

export const redFlagSchema = z
  .object({
    id: idSchema,
    childId: idSchema,
    childName: z.string(),
    className: z.string(),
    skillId: idSchema.nullable(),
    skillText: z.string().nullable(),
    description: z.string(),
    parentSuggestionEn: z.string(),
    parentSuggestionAf: z.string(),
    status: redFlagStatusSchema,
    authorName: z.string(),
    createdAt: instantSchema,
    isDeletable: z.boolean(),
  })
  .meta({ id: 'RedFlag' });
export type RedFlag = z.output<typeof redFlagSchema>;

export const redFlagListSchema = createListSchema(redFlagSchema);

export const redFlagFilterSchema = z.object({
  childId: idSchema.optional(),
  /** `unresolved` is open or monitoring. */
  status: z.enum([...RED_FLAG_STATUSES, 'unresolved']).optional(),
  cursor: cursorSchema,
});
export type RedFlagFilter = z.output<typeof redFlagFilterSchema>;

export const newRedFlagSchema = z
  .object({ childId: idSchema, skillId: idSchema.nullish(), ...editableFields })
  .meta({ id: 'NewRedFlag' });
export type NewRedFlag = z.output<typeof newRedFlagSchema>;

export const redFlagChangesSchema = createPatchSchema(editableFields).meta({ id: 'RedFlagChanges' });
export type RedFlagChanges = z.output<typeof redFlagChangesSchema>;

export const suggestionRequestSchema = languageChoiceSchema
  .extend({ childId: idSchema, skillId: idSchema })
  .meta({ id: 'SuggestionRequest' });
export type SuggestionRequest = z.output<typeof suggestionRequestSchema>;
