import { z } from 'zod';

import { createTextSchema, dateSchema, idSchema, timeSchema } from '../../http/schemas.ts';
import { CLOCK_METHODS } from '../../lib/enums.ts';

export const eventTypeSchema = z.enum(['in', 'out']).meta({ id: 'ClockEventType' });
export type ClockEventType = z.output<typeof eventTypeSchema>;

export const clockEventParamsSchema = z.object({ clockEventId: idSchema });
export const payPeriodSchema = z.object({ startDate: dateSchema, endDate: dateSchema });

export const clockEventRemovalSchema = z.object({ reason: createTextSchema(300).min(1, 'required') });

export const clockEventChangeSchema = clockEventRemovalSchema
  .extend({ time: timeSchema })
  .meta({ id: 'ClockEventChange' });
export type ClockEventChange = z.output<typeof clockEventChangeSchema>;

export const newClockEventSchema = clockEventChangeSchema.extend({ date: dateSchema }).meta({ id: 'NewClockEvent' });
export type NewClockEvent = z.output<typeof newClockEventSchema>;

export const createdClockEventSchema = z.object({ id: idSchema });

const clockEventSchema = z
  .object({ id: idSchema, eventType: eventTypeSchema, time: z.string(), method: z.enum(CLOCK_METHODS) })
  .meta({ id: 'ClockEvent' });

const clockCorrectionSchema = z
  .object({
    id: idSchema,
    previousTime: z.string().nullable(),
    time: z.string().nullable(),
    reason: z.string(),
    authorName: z.string(),
  })
  .meta({ id: 'ClockCorrection' });
export type ClockCorrection = z.output<typeof clockCorrectionSchema>;

const timesheetDaySchema = z
  .object({
    date: dateSchema,
    hours: z.number(),
    /** The time of a clock-in that has no clock-out, and so is not counted. */
    unpairedTime: z.string().nullable(),
    events: z.array(clockEventSchema),
    corrections: z.array(clockCorrectionSchema),
  })
  .meta({ id: 'TimesheetDay' });

export const timesheetSchema = z
  .object({ name: z.string(), totalHours: z.number(), dayCount: z.int(), days: z.array(timesheetDaySchema) })
  .meta({ id: 'Timesheet' });
export type Timesheet = z.output<typeof timesheetSchema>;

const payrollItemSchema = z
  .object({
    userId: idSchema,
    name: z.string(),
    employeeNumber: z.string().nullable(),
    totalHours: z.number(),
    dayCount: z.int(),
    unpairedCount: z.int(),
    unpairedEvents: z.array(z.object({ date: dateSchema, time: z.string() })),
  })
  .meta({ id: 'PayrollItem' });
export type PayrollItem = z.output<typeof payrollItemSchema>;

export const payrollSchema = z
  .object({ items: z.array(payrollItemSchema), totalHours: z.number() })
  .meta({ id: 'Payroll' });
export type Payroll = z.output<typeof payrollSchema>;
