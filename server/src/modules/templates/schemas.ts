import { z } from 'zod';

import { ageBandSchema, createListSchema, idSchema } from '../../http/schemas.ts';

export const templateParamsSchema = z.object({ templateId: idSchema });

const templateSummarySchema = z
  .object({ id: idSchema, name: z.string(), ageBand: ageBandSchema.nullable(), skillCount: z.int() })
  .meta({ id: 'TemplateSummary' });
export type TemplateSummary = z.output<typeof templateSummarySchema>;

export const templateListSchema = createListSchema(templateSummarySchema);

export const templateSchema = templateSummarySchema.extend({ skillIds: z.array(idSchema) }).meta({ id: 'Template' });
