import { z } from 'zod';

import { ageBandSchema, createListSchema, createPatchSchema, idSchema, nameSchema } from '../../http/schemas.ts';

export const templateParamsSchema = z.object({ templateId: idSchema });

const templateSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    ageBand: ageBandSchema.nullable(),
    skillCount: z.int(),
    isBuiltIn: z.boolean(),
  })
  .meta({ id: 'TemplateSummary' });
export type TemplateSummary = z.output<typeof templateSummarySchema>;

export const templateListSchema = createListSchema(templateSummarySchema);

export const templateSchema = templateSummarySchema.extend({ skillIds: z.array(idSchema) }).meta({ id: 'Template' });
export type Template = z.output<typeof templateSchema>;

const MAX_SKILL_COUNT = 500;

export const newTemplateSchema = z
  .object({
    name: nameSchema,
    skillIds: z
      .array(idSchema)
      .min(1, 'required')
      .max(MAX_SKILL_COUNT)
      .refine((skillIds) => new Set(skillIds).size === skillIds.length, 'Expected each skill at most once'),
  })
  .meta({ id: 'NewTemplate' });
export type NewTemplate = z.output<typeof newTemplateSchema>;

export const templateChangesSchema = createPatchSchema(newTemplateSchema.shape);
