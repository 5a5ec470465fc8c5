import { z } from 'zod';

import {
  ageBandSchema,
  createListSchema,
  createPatchSchema,
  dateSchema,
  idSchema,
  nameSchema,
  yearSchema,
} from '../../http/schemas.ts';

export const classParamsSchema = z.object({ classId: idSchema });

export const newClassSchema = z
  .object({ name: nameSchema, ageBand: ageBandSchema, isBaby: z.boolean(), year: yearSchema })
  .meta({ id: 'NewClass' });
export type NewClass = z.output<typeof newClassSchema>;

export const classChangesSchema = createPatchSchema(newClassSchema.shape);

export const classSchema = z
  .object({ id: idSchema, name: z.string(), ageBand: ageBandSchema, isBaby: z.boolean(), year: z.int() })
  .meta({ id: 'SchoolClass' });

export const classSummarySchema = classSchema
  .extend({ childCount: z.int(), staffNames: z.array(z.string()), isOwnClass: z.boolean() })
  .meta({ id: 'ClassSummary' });
export type ClassSummary = z.output<typeof classSummarySchema>;

export const classListSchema = createListSchema(classSummarySchema);

const archivedClassSchema = classSchema
  .extend({ lastRegisterDate: dateSchema.nullable() })
  .meta({ id: 'ArchivedClass' });
export type ArchivedClass = z.output<typeof archivedClassSchema>;

export const archivedClassListSchema = createListSchema(archivedClassSchema);
