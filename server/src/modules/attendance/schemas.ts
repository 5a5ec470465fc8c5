import { z } from 'zod';

import {
  createClearableSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  monthSchema,
  timeSchema,
} from '../../http/schemas.ts';
import { ABSENCE_REASONS, ATTENDANCE_STATUSES } from '../../lib/enums.ts';
import { closedDaySchema } from '../calendar/schemas.ts';
import { childSummarySchema } from '../children/schemas.ts';
import { pickupSummarySchema } from '../pickups/schemas.ts';

const MAX_MARK_COUNT = 1000;

const statusSchema = z.enum(ATTENDANCE_STATUSES).meta({ id: 'AttendanceStatus' });
const reasonSchema = z.enum(ABSENCE_REASONS).meta({ id: 'AbsenceReason' });

/** A whole percentage, or null without marks. */
const rateSchema = z.int().nullable();

const newMarkSchema = z
  .object({
    clientId: idSchema,
    childId: idSchema,
    /** The class on whose register the mark was made. Defaults to the child's current class. */
    classId: idSchema.optional(),
    date: dateSchema,
    status: statusSchema,
    time: timeSchema.nullish(),
    reason: reasonSchema.nullish(),
    markedAt: z.iso.datetime({ offset: true }).refine((instant) => instant >= '1970', 'invalid'),
  })
  .meta({ id: 'NewMark' });
export type NewMark = z.output<typeof newMarkSchema>;

export const newMarksSchema = z.object({ marks: z.array(newMarkSchema).min(1).max(MAX_MARK_COUNT) });

const markResultSchema = z
  .object({ clientId: idSchema, errorCode: z.enum(['CHILD_NOT_ENROLLED', 'DATE_IN_FUTURE', 'NOT_FOUND']).optional() })
  .meta({ id: 'MarkResult' });
export type MarkResult = z.output<typeof markResultSchema>;

export const markResultsSchema = z.object({ results: z.array(markResultSchema) });

/** One child on one date. `status` and `source` are null while the child is unmarked. */
const attendanceSchema = z.object({
  status: statusSchema.nullable(),
  source: z.enum(['staff', 'guardian', 'automatic']).nullable(),
  isAutomatic: z.boolean(),
  time: z.string().nullable(),
  reason: reasonSchema.nullable(),
  /** From the guardian's absence report. */
  note: z.string().nullable(),
  /** Of a staff member's mark. */
  markedAt: instantSchema.nullable(),
  /** Set while the child counts as collected. */
  pickup: pickupSummarySchema.nullable(),
});
export type Attendance = z.output<typeof attendanceSchema>;

const { firstName, lastName, photoUrl, allergies } = childSummarySchema.shape;

const registerItemSchema = attendanceSchema
  .extend({ childId: idSchema, firstName, lastName, photoUrl, allergies })
  .meta({ id: 'RegisterItem' });

export const registerQuerySchema = z.object({ date: dateSchema.optional() });

export const registerSchema = z
  .object({
    classId: idSchema,
    className: z.string(),
    date: dateSchema,
    closedDay: closedDaySchema.nullable(),
    items: z.array(registerItemSchema),
  })
  .meta({ id: 'ClassRegister' });
export type ClassRegister = z.output<typeof registerSchema>;

export const registerOverviewSchema = z
  .object({
    absenceCutoff: z.string(),
    registers: z.array(registerSchema),
    /** With `reportedAbsences`, lets a phone that stays offline build the register of a later date. */
    closedDays: z.array(closedDaySchema),
    reportedAbsences: z.array(attendanceSchema.extend({ childId: idSchema, date: dateSchema })),
  })
  .meta({ id: 'RegisterOverview' });
export type RegisterOverview = z.output<typeof registerOverviewSchema>;

export const attendanceDaySchema = attendanceSchema
  .extend({ date: dateSchema, isEnrolled: z.boolean(), closedDay: closedDaySchema.nullable() })
  .meta({ id: 'AttendanceDay' });
export type AttendanceDay = z.output<typeof attendanceDaySchema>;

export const absenceReportParamsSchema = z.object({ absenceReportId: idSchema });

/** `endDate` defaults to `startDate`. */
export const newAbsenceReportSchema = z
  .object({
    startDate: dateSchema,
    endDate: dateSchema.optional(),
    reason: reasonSchema,
    note: createClearableSchema(createTextSchema(300)),
  })
  .meta({ id: 'NewAbsenceReport' });
export type NewAbsenceReport = z.output<typeof newAbsenceReportSchema>;

export const absenceReportSchema = z
  .object({
    id: idSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    reason: reasonSchema,
    note: z.string().nullable(),
  })
  .meta({ id: 'AbsenceReport' });

/** `month` defaults to the current month. */
export const monthQuerySchema = z.object({ month: monthSchema.optional() });

export const attendanceFilterSchema = monthQuerySchema.extend({ classId: idSchema.optional() });
export type AttendanceFilter = z.output<typeof attendanceFilterSchema>;

const statusCountsSchema = z.object({ present: z.int(), late: z.int(), absent: z.int() });
export type StatusCounts = z.output<typeof statusCountsSchema>;

export const childAttendanceSchema = z
  .object({
    days: z.array(attendanceDaySchema),
    counts: statusCountsSchema,
    rate: rateSchema,
    /** The reports that end today or later, whatever the month. */
    openReports: z.array(absenceReportSchema),
  })
  .meta({ id: 'ChildAttendance' });
export type ChildAttendance = z.output<typeof childAttendanceSchema>;

const absenteeSchema = z
  .object({ childId: idSchema, firstName, lastName, photoUrl, className: z.string(), absentCount: z.int() })
  .meta({ id: 'Absentee' });
export type Absentee = z.output<typeof absenteeSchema>;

export const dashboardSchema = z
  .object({
    month: monthSchema,
    rate: rateSchema,
    /** In percentage points since the previous month. Null unless both months have marks. */
    rateChange: z.int().nullable(),
    months: z.array(z.object({ month: z.string(), rate: rateSchema })),
    /** Every class with marks in `month`, whatever the `classId` filter. */
    classes: z.array(z.object({ classId: idSchema, name: z.string(), rate: z.int() })),
    absentees: z.array(absenteeSchema),
  })
  .meta({ id: 'AttendanceDashboard' });
export type AttendanceDashboard = z.output<typeof dashboardSchema>;
