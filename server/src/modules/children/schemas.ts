import { z } from 'zod';

import {
  ageBandSchema,
  createClearableSchema,
  createListSchema,
  createPatchSchema,
  createTextSchema,
  dateSchema,
  idNumberSchema,
  idSchema,
  languageSchema,
  nameSchema,
} from '../../http/schemas.ts';
import { CHILD_STATUSES } from '../../lib/enums.ts';

const childStatusSchema = z.enum(CHILD_STATUSES).meta({ id: 'ChildStatus' });

export const childParamsSchema = z.object({ childId: idSchema });

export const childFilterSchema = z.object({ classId: idSchema.optional(), status: childStatusSchema.optional() });
export type ChildFilter = z.output<typeof childFilterSchema>;

export const newChildSchema = z
  .object({
    classId: idSchema,
    firstName: nameSchema,
    lastName: nameSchema,
    dateOfBirth: dateSchema,
    language: languageSchema,
    idNumber: createClearableSchema(idNumberSchema),
    medicalAid: createClearableSchema(createTextSchema(200)),
    allergies: createClearableSchema(createTextSchema(500)),
    status: childStatusSchema.optional(),
    enrolmentDate: dateSchema.optional(),
    leavingDate: dateSchema.optional(),
  })
  .meta({ id: 'NewChild' });
export type NewChild = z.output<typeof newChildSchema>;

export const childChangesSchema = createPatchSchema(newChildSchema.shape).meta({ id: 'ChildChanges' });

/** Safe to list and to cache on a phone: it has no ID number or medical aid. */
export const childSummarySchema = z
  .object({
    id: idSchema,
    classId: idSchema,
    className: z.string(),
    ageBand: ageBandSchema,
    isInBabyClass: z.boolean(),
    firstName: z.string(),
    lastName: z.string(),
    dateOfBirth: dateSchema,
    language: languageSchema,
    allergies: z.string().nullable(),
    hasPhotoConsent: z.boolean(),
    photoUrl: z.string().nullable(),
    status: childStatusSchema,
    enrolmentDate: dateSchema,
    leavingDate: dateSchema.nullable(),
  })
  .meta({ id: 'ChildSummary' });

export const childRecordSchema = childSummarySchema
  .extend({ idNumber: z.string().nullable(), medicalAid: z.string().nullable() })
  .meta({ id: 'ChildRecord' });

export const childListSchema = createListSchema(childSummarySchema);
