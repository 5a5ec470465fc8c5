import { z } from 'zod';

import { ageBandSchema, dateSchema, idSchema } from '../../http/schemas.ts';

const ratioLimitSchema = z.int().min(1).max(99);

/** The most children that one staff member may supervise, by age band. */
export const ratioRulesSchema = z
  .strictObject({
    '0-18m': ratioLimitSchema,
    '18-36m': ratioLimitSchema,
    '3-4y': ratioLimitSchema,
    '4-5y': ratioLimitSchema,
    '5-6y': ratioLimitSchema,
    grade_r: ratioLimitSchema,
  })
  .meta({ id: 'RatioRules' });

export const classAssignmentSchema = z.object({ classId: idSchema.nullable() });

const ratioStaffMemberSchema = z
  .object({
    userId: idSchema,
    name: z.string(),
    classId: idSchema.nullable(),
    isClockedIn: z.boolean(),
    /** Whether today's class differs from the person's usual one. */
    isMoved: z.boolean(),
  })
  .meta({ id: 'RatioStaffMember' });
export type RatioStaffMember = z.output<typeof ratioStaffMemberSchema>;

export const classRatioSchema = z
  .object({
    classId: idSchema,
    className: z.string(),
    ageBand: ageBandSchema,
    childCount: z.int(),
    staffCount: z.int(),
    /** Rounded up. Null without children or without staff. */
    childrenPerStaff: z.int().nullable(),
    limit: z.int(),
    isBreached: z.boolean(),
    staff: z.array(ratioStaffMemberSchema),
  })
  .meta({ id: 'ClassRatio' });
export type ClassRatio = z.output<typeof classRatioSchema>;

export const ratiosSchema = z
  .object({ date: dateSchema, items: z.array(classRatioSchema), unassignedStaff: z.array(ratioStaffMemberSchema) })
  .meta({ id: 'Ratios' });
export type Ratios = z.output<typeof ratiosSchema>;
