import { z } from 'zod';

import { cursorSchema } from '../../db/pagination.ts';
import { createListSchema, createTextSchema, idSchema, instantSchema } from '../../http/schemas.ts';

/** Five minutes of fast speech is about 6,000 characters. */
const observationTextSchema = createTextSchema(8000);

export const observationParamsSchema = z.object({ observationId: idSchema });

export const observationSchema = z
  .object({
    id: idSchema,
    childId: idSchema,
    authorName: z.string(),
    text: z.string(),
    audioMediaId: idSchema.nullable(),
    audioUrl: z.string().nullable(),
    createdAt: instantSchema,
    year: z.int(),
    term: z.int(),
    isEditable: z.boolean(),
  })
  .meta({ id: 'Observation' });
export type Observation = z.output<typeof observationSchema>;

export const observationListSchema = createListSchema(observationSchema);

export const observationFilterSchema = z.object({ childId: idSchema, cursor: cursorSchema });
export type ObservationFilter = z.output<typeof observationFilterSchema>;

export const newObservationSchema = z
  .object({
    clientId: idSchema,
    childId: idSchema,
    text: observationTextSchema.default(''),
    audioMediaId: idSchema.optional(),
    createdAt: z.iso
      .datetime({ offset: true })
      .refine((instant) => instant >= '2000', 'invalid')
      .optional(),
  })
  .meta({ id: 'NewObservation' });
export type NewObservation = z.output<typeof newObservationSchema>;

export const observationChangesSchema = z.object({ clientId: idSchema.optional(), text: observationTextSchema });
export type ObservationChanges = z.output<typeof observationChangesSchema>;

export const transcriptionFieldsSchema = z.object({ childId: idSchema });
