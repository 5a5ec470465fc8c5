import { z } from 'zod';

import {
  createClearableSchema,
  createListSchema,
  createPatchSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  phoneSchema,
} from '../../http/schemas.ts';
import { childSummarySchema, newChildSchema } from '../children/schemas.ts';
import { contactRelationSchema } from '../guardians/schemas.ts';

export const contactParamsSchema = z.object({ contactId: idSchema });

export const newContactSchema = z
  .object({
    name: nameSchema,
    relation: contactRelationSchema,
    phone: phoneSchema.refine((phone) => phone !== '', 'required'),
  })
  .meta({ id: 'NewEmergencyContact' });
export type NewContact = z.output<typeof newContactSchema>;

const { idNumber, medicalAid, allergies } = newChildSchema.shape;

export const emergencyChangesSchema = createPatchSchema({
  idNumber,
  medicalAid,
  allergies,
  conditions: createClearableSchema(createTextSchema(1000)),
  doctorName: createClearableSchema(createTextSchema(100)),
  doctorPhone: createClearableSchema(phoneSchema),
}).meta({ id: 'EmergencyChanges' });
export type EmergencyChanges = z.output<typeof emergencyChangesSchema>;

/** An empty `text` removes the note. */
export const custodyNoteSchema = z.object({ text: createTextSchema(1000) });

export const contactSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    relation: contactRelationSchema,
    phone: z.string().nullable(),
    canEdit: z.boolean(),
  })
  .meta({ id: 'EmergencyContact' });
export type Contact = z.output<typeof contactSchema>;

/** Safe to list and to cache on a phone: it has no ID number or medical aid. `id` is the child's. */
export const profileSchema = childSummarySchema
  .pick({ id: true, classId: true, firstName: true, lastName: true, photoUrl: true, allergies: true })
  .extend({
    conditions: z.string().nullable(),
    doctorName: z.string().nullable(),
    doctorPhone: z.string().nullable(),
    /** A parent gets only their own entry. */
    guardians: z.array(contactSchema),
    contacts: z.array(contactSchema),
    /** Null unless `canAccessCustodyNote`. */
    custodyNote: z.string().nullable(),
    canAccessCustodyNote: z.boolean(),
  })
  .meta({ id: 'EmergencyProfile' });
export type EmergencyProfile = z.output<typeof profileSchema>;

export const profileListSchema = createListSchema(profileSchema);
