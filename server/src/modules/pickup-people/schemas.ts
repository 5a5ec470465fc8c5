import { z } from 'zod';

import {
  createClearableSchema,
  createListSchema,
  createPatchSchema,
  idNumberSchema,
  idSchema,
  nameSchema,
  phoneSchema,
} from '../../http/schemas.ts';
import { contactRelationSchema } from '../guardians/schemas.ts';

export const personParamsSchema = z.object({ personId: idSchema });

export const newPersonSchema = z
  .object({
    name: nameSchema,
    relation: contactRelationSchema.optional(),
    phone: createClearableSchema(phoneSchema),
    idNumber: createClearableSchema(idNumberSchema),
    /** A file that the caller uploaded for this child with the purpose `pickup_photo`. */
    photoMediaId: idSchema.nullish(),
    isActive: z.boolean().optional(),
  })
  .meta({ id: 'NewPickupPerson' });
export type NewPerson = z.output<typeof newPersonSchema>;

export const personChangesSchema = createPatchSchema(newPersonSchema.shape).meta({ id: 'PickupPersonChanges' });

const personActionSchema = z.enum(['edit', 'manage_code', 'deactivate', 'activate']);
export type PersonAction = z.output<typeof personActionSchema>;

/** Safe to list and to cache on a phone: it has no ID number. A field that the caller may not read is null. */
export const personSummarySchema = z
  .object({
    id: idSchema,
    childId: idSchema,
    name: z.string(),
    isGuardian: z.boolean(),
    isActive: z.boolean(),
    /** Whether a principal deactivated the person. */
    isBlocked: z.boolean(),
    /** The guardian who added the person. Null for a guardian, and for a person whom a principal added. */
    addedByName: z.string().nullable(),
    relation: contactRelationSchema.nullable(),
    phone: z.string().nullable(),
    photoUrl: z.string().nullable(),
    qrToken: z.string().nullable(),
    allowedActions: z.array(personActionSchema),
  })
  .meta({ id: 'PickupPerson' });
export type PersonSummary = z.output<typeof personSummarySchema>;

export const personRecordSchema = personSummarySchema
  .extend({ idNumber: z.string().nullable(), photoMediaId: idSchema.nullable() })
  .meta({ id: 'PickupPersonRecord' });
export type PersonRecord = z.output<typeof personRecordSchema>;

export const personListSchema = createListSchema(personSummarySchema)
  .extend({ canAddPeople: z.boolean() })
  .meta({ id: 'PickupPeople' });
export type PersonList = z.output<typeof personListSchema>;
