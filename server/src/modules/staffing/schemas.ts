import { z } from 'zod';

import { leaveSummarySchema } from '../leave/schemas.ts';
import { qualificationSchema } from '../qualifications/schemas.ts';
import { classRatioSchema } from '../ratios/schemas.ts';
import { scheduleDaySchema } from '../schedule/schemas.ts';
import { eventTypeSchema } from '../timekeeping/schemas.ts';

export const staffingOverviewSchema = z
  .object({
    /** The user's own day. */
    workday: scheduleDaySchema,
    lastClockEvent: z.object({ eventType: eventTypeSchema, time: z.string() }).nullable(),
    ratios: z.array(classRatioSchema),
    /** Empty for a teacher. */
    pendingLeave: z.array(leaveSummarySchema),
    /** A teacher gets only their own. */
    expiringQualifications: z.array(qualificationSchema),
  })
  .meta({ id: 'StaffingOverview' });
export type StaffingOverview = z.output<typeof staffingOverviewSchema>;
