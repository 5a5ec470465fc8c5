import { z } from 'zod';

import {
  createClearableSchema,
  emailSchema,
  idSchema,
  languageSchema,
  nameSchema,
  newPasswordSchema,
  phoneSchema,
  relationSchema,
  roleSchema,
} from '../../http/schemas.ts';
import { linkTokenSchema } from '../accounts/schemas.ts';

export const newInviteSchema = z
  .object({
    role: roleSchema,
    name: nameSchema,
    email: emailSchema,
    language: languageSchema,
    phone: createClearableSchema(phoneSchema),
    classId: idSchema.nullish(),
    childIds: z.array(idSchema).max(20).optional(),
    relation: relationSchema.optional(),
  })
  .refine(({ role, childIds = [] }) => role !== 'parent' || childIds.length > 0, {
    path: ['childIds'],
    error: 'required',
  })
  .meta({ id: 'NewInvite' });
export type NewInvite = z.output<typeof newInviteSchema>;

export const inviteSchema = z
  .object({ userId: idSchema, inviteToken: z.string().nullable(), inviteUrl: z.string().nullable() })
  .meta({ id: 'Invite' });
export type Invite = z.output<typeof inviteSchema>;

export const inviteTokenSchema = z.object({ inviteToken: linkTokenSchema });

export const inviteAcceptanceSchema = inviteTokenSchema
  .extend({ password: newPasswordSchema })
  .meta({ id: 'InviteAcceptance' });

export const invitePreviewSchema = z
  .object({ schoolName: z.string(), name: z.string(), email: z.string(), role: roleSchema, language: languageSchema })
  .meta({ id: 'InvitePreview' });
export type InvitePreview = z.output<typeof invitePreviewSchema>;
