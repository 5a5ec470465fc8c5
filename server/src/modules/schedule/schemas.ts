import { z } from 'zod';

import { dateSchema, idSchema, timeSchema } from '../../http/schemas.ts';
import { closedDaySchema } from '../calendar/schemas.ts';

/** Excludes the first and last year of `dateSchema`, so every date of the week is valid too. */
const scheduleDateSchema = dateSchema.refine((date) => date >= '1901' && date < '2100', 'invalid');

/** `date` is any date of the week, which runs from Monday to Sunday. */
export const weekSchema = z.object({ date: scheduleDateSchema });

export const shiftParamsSchema = z.object({ userId: idSchema, date: scheduleDateSchema });

export const shiftSchema = z.strictObject({ startTime: timeSchema, endTime: timeSchema }).meta({ id: 'Shift' });
export type Shift = z.output<typeof shiftSchema>;

/** `shift` is null on a day of approved leave. */
export const scheduleDaySchema = z
  .object({ date: dateSchema, shift: shiftSchema.nullable(), isOnLeave: z.boolean() })
  .meta({ id: 'ScheduleDay' });
export type ScheduleDay = z.output<typeof scheduleDaySchema>;

const scheduleItemSchema = z
  .object({ userId: idSchema, name: z.string(), totalHours: z.number(), days: z.array(scheduleDaySchema) })
  .meta({ id: 'ScheduleItem' });

export const scheduleSchema = z
  .object({
    /** The school's open weekdays, and any other date that has a shift. */
    dates: z.array(dateSchema),
    closedDays: z.array(closedDaySchema),
    items: z.array(scheduleItemSchema),
  })
  .meta({ id: 'Schedule' });
export type Schedule = z.output<typeof scheduleSchema>;

export const copyResultSchema = z.object({ copiedCount: z.int() });
