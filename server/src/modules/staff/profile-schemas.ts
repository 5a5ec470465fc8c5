import { z } from 'zod';

import {
  createClearableSchema,
  createPatchSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  roleSchema,
} from '../../http/schemas.ts';
import { leaveBalancesSchema } from '../leave/schemas.ts';
import { qualificationSchema } from '../qualifications/schemas.ts';

export const pinSchema = z.string().regex(/^\d{4}$/, 'invalid_pin');
export const pinBodySchema = z.object({ pin: pinSchema });

export const badgeSchema = z.object({ barcode: z.string() });

export const staffProfileSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    role: roleSchema,
    employeeNumber: z.string().nullable(),
    startDate: dateSchema,
    hasPin: z.boolean(),
    hasBadge: z.boolean(),
    leaveBalances: leaveBalancesSchema,
    qualifications: z.array(qualificationSchema),
  })
  .meta({ id: 'StaffProfile' });
export type StaffProfile = z.output<typeof staffProfileSchema>;

export const staffProfileChangesSchema = createPatchSchema({
  employeeNumber: createClearableSchema(createTextSchema(20)),
  startDate: dateSchema,
}).meta({ id: 'StaffProfileChanges' });
export type StaffProfileChanges = z.output<typeof staffProfileChangesSchema>;
