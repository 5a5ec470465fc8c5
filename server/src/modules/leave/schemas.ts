import { z } from 'zod';

import { cursorSchema } from '../../db/pagination.ts';
import {
  createClearableSchema,
  createListSchema,
  createPatchSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { LEAVE_STATUSES, LEAVE_TYPES } from '../../lib/enums.ts';

const leaveTypeSchema = z.enum(LEAVE_TYPES).meta({ id: 'LeaveType' });
const leaveStatusSchema = z.enum(LEAVE_STATUSES).meta({ id: 'LeaveStatus' });
const remarkSchema = createClearableSchema(createTextSchema(300));

export const leaveParamsSchema = z.object({ leaveId: idSchema });

export const leavePeriodSchema = z.object({ type: leaveTypeSchema, startDate: dateSchema, endDate: dateSchema });
export type LeavePeriod = z.output<typeof leavePeriodSchema>;

export const newLeaveSchema = leavePeriodSchema.extend({ note: remarkSchema }).meta({ id: 'NewLeave' });
export type NewLeave = z.output<typeof newLeaveSchema>;

export const leaveDeclineSchema = z.object({ reason: remarkSchema });

export const leavePreviewSchema = z
  .object({ dayCount: z.int(), balance: z.number(), remainingBalance: z.number() })
  .meta({ id: 'LeavePreview' });
export type LeavePreview = z.output<typeof leavePreviewSchema>;

export const leaveSummarySchema = leavePeriodSchema
  .extend({ id: idSchema, userId: idSchema, userName: z.string(), dayCount: z.int(), status: leaveStatusSchema })
  .meta({ id: 'LeaveSummary' });

export const leaveSchema = leaveSummarySchema
  .extend({
    note: z.string().nullable(),
    declineReason: z.string().nullable(),
    createdAt: instantSchema,
    /** The requester's current balance of this type. */
    balance: z.number(),
    allowedActions: z.array(z.enum(['approve', 'decline', 'cancel'])),
  })
  .meta({ id: 'Leave' });
export type Leave = z.output<typeof leaveSchema>;
export type LeaveAction = Leave['allowedActions'][number];

export const leaveListSchema = createListSchema(leaveSummarySchema);

export const leaveFilterSchema = z.object({
  userId: idSchema.optional(),
  status: leaveStatusSchema.optional(),
  cursor: cursorSchema,
});
export type LeaveFilter = z.output<typeof leaveFilterSchema>;

export const leaveBalancesSchema = z
  .object({ annual: z.number(), sick: z.number(), family: z.number() })
  .meta({ id: 'LeaveBalances' });
export type LeaveBalances = z.output<typeof leaveBalancesSchema>;

const balanceSchema = z.number().min(0).max(999).multipleOf(0.25);

export const leaveBalanceChangesSchema = createPatchSchema({
  annual: balanceSchema,
  sick: balanceSchema,
  family: balanceSchema,
});
