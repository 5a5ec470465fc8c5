import type { AbsenceReportRow, MarkRow } from '../../db/tables/attendance.ts';
import type { PickupRow } from '../../db/tables/pickups.ts';
import type { RolloverMoveRow } from '../../db/tables/rollovers.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { groupBy } from '../../lib/group-by.ts';
import { isDateInRange } from '../../lib/school-time.ts';
import type { ClosedDay } from '../calendar/schemas.ts';
import { listClosedDays } from '../calendar/school-days.ts';
import { loadSchoolCalendar } from '../calendar/service.ts';
import { selectPickups } from '../pickups/queries.ts';
import { selectRolloverMoves } from '../rollovers/queries.ts';
import { selectAbsenceReports } from './absence-report-queries.ts';
import { type Enrolment, isEnrolledOn } from './enrolment.ts';
import { type AttendanceScope, selectMarks } from './queries.ts';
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
  closedDays: ClosedDay[];
  getDay(child: Enrolment, date: string): ChildDay;
}

const UNMARKED: Attendance = {
  status: null,
  source: null,
  isAutomatic: false,
  time: null,
  reason: null,
  note: null,
  markedAt: null,
  pickup: null,
};

/** A staff member's mark takes precedence over a guardian's report, and a report over an automatic mark. */
function resolveAttendance(mark: MarkRow | undefined, report: AbsenceReportRow | undefined): Attendance {
  if (mark?.markedBy) {
    const { status, time, markedAt } = mark;
    const absence = status === 'absent' && {
      reason: mark.reason ?? report?.reason ?? null,
      note: report?.note ?? null,
    };
    return { ...UNMARKED, ...absence, source: 'staff', status, time, markedAt };
  }
  if (report) return { ...UNMARKED, source: 'guardian', status: 'absent', reason: report.reason, note: report.note };
  return mark ? { ...UNMARKED, source: 'automatic', status: mark.status, isAutomatic: true } : UNMARKED;
}

/** A present or late mark that was made after the pickup means that the child is back. */
function resolvePickup(mark: MarkRow | undefined, latestPickup: PickupRow | undefined): Attendance['pickup'] {
  if (!latestPickup) return null;
  const hasReturned = mark !== undefined && mark.status !== 'absent' && mark.markedAt > latestPickup.occurredAt;
  return hasReturned ? null : latestPickup;
}

function resolveClassIds(
  child: Enrolment,
  date: string,
  mark: MarkRow | undefined,
  moves: RolloverMoveRow[] = [],
): Pick<ChildDay, 'classId' | 'activeClassId'> {
  const classId = mark?.classId ?? moves.find((move) => date <= move.date)?.fromClassId ?? child.classId;
  const isRolledOver = moves.some((move) => move.fromClassId === classId && move.date <= date);
  return { classId, activeClassId: isRolledOver ? child.classId : classId };
}

export async function loadAttendancePeriod(
  dependencies: Dependencies,
  { school, language }: Pick<CurrentUser, 'school' | 'language'>,
  range: Omit<AttendanceScope, 'schoolId'>,
): Promise<AttendancePeriod> {
  const scope = { ...range, schoolId: school.id };
  const [calendar, marks, reports, pickups, moves] = await Promise.all([
    loadSchoolCalendar(dependencies, school),
    selectMarks(dependencies.database, scope),
    selectAbsenceReports(dependencies.database, scope),
    selectPickups(dependencies.database, scope),
    selectRolloverMoves(dependencies.database, scope),
  ]);
  const closedDays = listClosedDays(calendar, range, language);
  const marksByChild = groupBy(marks, (mark) => mark.childId);
  const reportsByChild = groupBy(reports, (report) => report.childId);
  const pickupsByChild = groupBy(pickups, (pickup) => pickup.childId);
  const movesByChild = groupBy(moves, (move) => move.childId);

  function getDay(child: Enrolment, date: string): ChildDay {
    const isEnrolled = isEnrolledOn(child, date);
    const closedDay = closedDays.find((day) => day.date === date) ?? null;
    const mark = marksByChild.get(child.id)?.find((candidate) => candidate.date === date);
    const report = reportsByChild.get(child.id)?.findLast((candidate) => isDateInRange(date, candidate));
    const attendance = isEnrolled ? resolveAttendance(mark, closedDay ? undefined : report) : UNMARKED;
    const latestPickup = pickupsByChild
      .get(child.id)
      ?.find((candidate) => candidate.date === date && !candidate.voidedAt);
    const pickup = resolvePickup(mark, latestPickup);
    const classIds = resolveClassIds(child, date, mark, movesByChild.get(child.id));
    return { childId: child.id, ...classIds, date, isEnrolled, closedDay, ...attendance, pickup };
  }

  return { closedDays, getDay };
}
