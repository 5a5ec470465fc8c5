import { z } from 'zod';

import {
  createListSchema,
  createPatchSchema,
  idSchema,
  languageSchema,
  roleSchema,
  userStatusSchema,
} from '../../http/schemas.ts';

export const userParamsSchema = z.object({ userId: idSchema });

const staffMemberSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    email: z.string(),
    phone: z.string().nullable(),
    language: languageSchema,
    role: roleSchema,
    status: userStatusSchema,
    classId: idSchema.nullable(),
    className: z.string().nullable(),
    hasOpenInvite: z.boolean(),
    isGuardian: z.boolean(),
  })
  .meta({ id: 'StaffMember' });
export type StaffMember = z.output<typeof staffMemberSchema>;

export const staffListSchema = createListSchema(staffMemberSchema);

export const staffChangesSchema = createPatchSchema({
  role: roleSchema,
  classId: idSchema.nullable(),
  status: z.enum(['active', 'deactivated']),
}).meta({ id: 'StaffChanges' });
export type StaffChanges = z.output<typeof staffChangesSchema>;
