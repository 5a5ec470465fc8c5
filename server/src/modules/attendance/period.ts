import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { groupBy } from '../../lib/group-by.ts';
import { isDateInRange } from '../../lib/school-time.ts';
import type { ClosedDay } from '../calendar/schemas.ts';
import { listClosedDays } from '../calendar/school-days.ts';
import { type Enrolment, isEnrolledOn } from './enrolment.ts';
import {
  type EnrolledChild,
  type PeriodClass,
  type PeriodMark,
  type PeriodMove,
  type PeriodPickup,
  type PeriodReport,
  type PeriodScope,
  selectPeriodRows,
} from './period-query.ts';
import type { Attendance, AttendanceDay } from './schemas.ts';

export interface ChildDay extends AttendanceDay {
  childId: string;
  /** The class of the mark. Without a mark, the class that the child left at the next rollover, or the current class. */
  classId: string;
  /** The child's current class if a rollover on or before this date archived `classId`, and otherwise `classId`. */
  activeClassId: string;
}

/** The marks, absence reports, pickups and closed days of a date range. */
export interface AttendancePeriod {
  /** Includes archived classes, which past marks name. */
  classes: PeriodClass[];
  /** Those who were enrolled during the range, also if they have since been archived. */
  children: EnrolledChild[];
  closedDays: ClosedDay[];
  getDay(child: Enrolment, date: string): ChildDay;
}

type Resolution = Omit<Attendance, 'isAutomatic' | 'pickup'>;

const UNMARKED: Resolution = { status: null, source: null, time: null, reason: null, note: null, markedAt: null };

/** A staff member's mark takes precedence over a guardian's report, and a report over an automatic mark. */
function resolveAttendance(mark: PeriodMark | undefined, report: PeriodReport | undefined): Resolution {
  if (mark?.markedBy) {
    const { status, time, markedAt } = mark;
    const isAbsent = status === 'absent';
    const reason = isAbsent ? (mark.reason ?? report?.reason ?? null) : null;
    const note = isAbsent ? (report?.note ?? null) : null;
    return { status, source: 'staff', time, reason, note, markedAt };
  }
  if (report) return { ...UNMARKED, source: 'guardian', status: 'absent', reason: report.reason, note: report.note };
  return mark ? { ...UNMARKED, source: 'automatic', status: mark.status } : UNMARKED;
}

/** A present or late mark that was made after the pickup means that the child is back. */
function resolvePickup(mark: PeriodMark | undefined, latestPickup: PeriodPickup | undefined): Attendance['pickup'] {
  if (!latestPickup) return null;
  const hasReturned = mark !== undefined && mark.status !== 'absent' && mark.markedAt > latestPickup.occurredAt;
  return hasReturned ? null : latestPickup;
}

function resolveClassIds(
  child: Enrolment,
  date: string,
  mark: PeriodMark | undefined,
  moves: PeriodMove[] = [],
): Pick<ChildDay, 'classId' | 'activeClassId'> {
  const classId = mark?.classId ?? moves.find((move) => date <= move.date)?.fromClassId ?? child.classId;
  const isRolledOver = moves.some((move) => move.fromClassId === classId && move.date <= date);
  return { classId, activeClassId: isRolledOver ? child.classId : classId };
}

export async function loadAttendancePeriod(
  { database }: Dependencies,
  { school, language }: Pick<CurrentUser, 'school' | 'language'>,
  scope: Omit<PeriodScope, 'schoolId'>,
): Promise<AttendancePeriod> {
  const rows = await selectPeriodRows(database, { schoolId: school.id, ...scope });
  const { classes, closures, children, marks, reports, pickups, moves } = rows;
  const closedDays = listClosedDays({ openWeekdays: school.openWeekdays, closures }, scope, language);
  const marksByChild = groupBy(marks, (mark) => mark.childId);
  const reportsByChild = groupBy(reports, (report) => report.childId);
  const pickupsByChild = groupBy(pickups, (pickup) => pickup.childId);
  const movesByChild = groupBy(moves, (move) => move.childId);

  function getDay(child: Enrolment, date: string): ChildDay {
    const isEnrolled = isEnrolledOn(child, date);
    const closedDay = closedDays.find((day) => day.date === date) ?? null;
    const mark = marksByChild.get(child.id)?.find((candidate) => candidate.date === date);
    const report = reportsByChild.get(child.id)?.findLast((candidate) => isDateInRange(date, candidate));
    const latestPickup = pickupsByChild.get(child.id)?.find((candidate) => candidate.date === date);
    const { status, source, time, reason, note, markedAt } = isEnrolled
      ? resolveAttendance(mark, closedDay ? undefined : report)
      : UNMARKED;
    const { classId, activeClassId } = resolveClassIds(child, date, mark, movesByChild.get(child.id));
    return {
      childId: child.id,
      classId,
      activeClassId,
      date,
      isEnrolled,
      closedDay,
      status,
      source,
      isAutomatic: source === 'automatic',
      time,
      reason,
      note,
      markedAt,
      pickup: resolvePickup(mark, latestPickup),
    };
  }

  return { classes, children, closedDays, getDay };
}
