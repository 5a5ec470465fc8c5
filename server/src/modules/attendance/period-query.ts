import { and, between, desc, eq, gte, inArray, isNull, lte, or, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/connection.ts';
import { collateAlphabetically, isAnyOfOptionalIds, pickColumns } from '../../db/expressions.ts';
import { selectJsonRows } from '../../db/json-rows.ts';
import { cachePreparedQuery } from '../../db/prepared-queries.ts';
import { getSingleRow } from '../../db/rows.ts';
import { type AbsenceReportRow, absenceReports, attendanceMarks, type MarkRow } from '../../db/tables/attendance.ts';
import { children, type ChildRow } from '../../db/tables/children.ts';
import { classes, type ClassRow } from '../../db/tables/classes.ts';
import { closures } from '../../db/tables/closures.ts';
import { type PickupRow, pickups } from '../../db/tables/pickups.ts';
import { type RolloverMoveRow, rolloverMoves } from '../../db/tables/rollovers.ts';
import { schools } from '../../db/tables/schools.ts';
import type { SchoolCalendar } from '../calendar/school-days.ts';
import { childPhotoUrl } from '../children/queries.ts';
import { type Enrolment, enrolmentColumns, isEnrolledBetween } from './enrolment.ts';
import type { AttendanceScope } from './queries.ts';

export interface PeriodScope extends AttendanceScope {
  /** Keeps the children who are in this class, have a mark in it during the range, or left it at a rollover. */
  classId?: string;
}

export type EnrolledChild = Enrolment &
  Pick<ChildRow, 'firstName' | 'lastName' | 'allergies'> & { photoUrl: string | null };
export type PeriodClass = Pick<ClassRow, 'id' | 'name' | 'year' | 'isArchived'>;
export type PeriodMark = Omit<MarkRow, 'schoolId' | 'clientId'>;
export type PeriodReport = Pick<AbsenceReportRow, 'childId' | 'startDate' | 'endDate' | 'reason' | 'note'>;
export type PeriodPickup = Pick<PickupRow, 'childId' | 'date' | 'personName' | 'occurredAt'>;
export type PeriodMove = Omit<RolloverMoveRow, 'schoolId'>;

interface PeriodRows {
  classes: PeriodClass[];
  closures: SchoolCalendar['closures'];
  children: EnrolledChild[];
  marks: PeriodMark[];
  reports: PeriodReport[];
  pickups: PeriodPickup[];
  moves: PeriodMove[];
}

const schoolId = sql.placeholder('schoolId');
const classId = sql.placeholder('classId');
const startDate = sql.placeholder('startDate');
const endDate = sql.placeholder('endDate');

const isMarkInRange = between(attendanceMarks.date, startDate, endDate);

function isChildInScope(database: Database): SQL | undefined {
  const markedChildIds = database
    .select({ childId: attendanceMarks.childId })
    .from(attendanceMarks)
    .where(and(eq(attendanceMarks.schoolId, schoolId), eq(attendanceMarks.classId, classId), isMarkInRange));
  const movedChildIds = database
    .select({ childId: rolloverMoves.childId })
    .from(rolloverMoves)
    .where(and(eq(rolloverMoves.schoolId, schoolId), eq(rolloverMoves.fromClassId, classId)));
  return and(
    eq(children.schoolId, schoolId),
    isEnrolledBetween(startDate, endDate),
    isAnyOfOptionalIds(children.id, sql.placeholder('childIds')),
    or(
      sql`${classId}::uuid is null`,
      eq(children.classId, classId),
      inArray(children.id, markedChildIds),
      inArray(children.id, movedChildIds),
    ),
  );
}

const getPeriodQuery = cachePreparedQuery((database) => {
  const scope = database
    .$with('scope')
    .as(database.select({ id: children.id }).from(children).where(isChildInScope(database)));
  const isInScope = (table: { schoolId: AnyPgColumn; childId: AnyPgColumn }): SQL | undefined =>
    and(eq(table.schoolId, schoolId), inArray(table.childId, database.select().from(scope)));

  return database
    .with(scope)
    .select({
      classes: selectJsonRows(pickColumns(classes, ['id', 'name', 'year', 'isArchived']), {
        from: classes,
        where: eq(classes.schoolId, schoolId),
        orderBy: [collateAlphabetically(classes.name), classes.year],
      }),
      closures: selectJsonRows(pickColumns(closures, ['type', 'name', 'startDate', 'endDate']), {
        from: closures,
        // A holiday on the Sunday before the range closes its first day.
        where: and(
          eq(closures.schoolId, schoolId),
          gte(closures.endDate, sql`${startDate}::date - 1`),
          lte(closures.startDate, endDate),
        ),
        orderBy: [closures.startDate],
      }),
      children: selectJsonRows(
        {
          ...enrolmentColumns,
          ...pickColumns(children, ['firstName', 'lastName', 'allergies']),
          photoUrl: childPhotoUrl,
        },
        {
          from: children,
          where: isInScope({ schoolId: children.schoolId, childId: children.id }),
          orderBy: [collateAlphabetically(children.firstName), collateAlphabetically(children.lastName), children.id],
        },
      ),
      marks: selectJsonRows(
        pickColumns(attendanceMarks, [
          'childId',
          'date',
          'classId',
          'status',
          'time',
          'reason',
          'markedBy',
          'markedAt',
        ]),
        { from: attendanceMarks, where: and(isInScope(attendanceMarks), isMarkInRange) },
      ),
      reports: selectJsonRows(pickColumns(absenceReports, ['childId', 'startDate', 'endDate', 'reason', 'note']), {
        from: absenceReports,
        where: and(
          isInScope(absenceReports),
          gte(absenceReports.endDate, startDate),
          lte(absenceReports.startDate, endDate),
        ),
        orderBy: [absenceReports.createdAt],
      }),
      pickups: selectJsonRows(pickColumns(pickups, ['childId', 'date', 'personName', 'occurredAt']), {
        from: pickups,
        where: and(isInScope(pickups), between(pickups.date, startDate, endDate), isNull(pickups.voidedAt)),
        orderBy: [desc(pickups.occurredAt)],
      }),
      moves: selectJsonRows(pickColumns(rolloverMoves, ['childId', 'fromClassId', 'date']), {
        from: rolloverMoves,
        where: isInScope(rolloverMoves),
        orderBy: [rolloverMoves.date],
      }),
    })
    .from(schools)
    .where(eq(schools.id, schoolId))
    .prepare('select_attendance_period');
});

/** Loads, in one statement and so from one snapshot, every row that decides attendance in `scope`. */
export async function selectPeriodRows(database: Database, scope: PeriodScope): Promise<PeriodRows> {
  return getSingleRow(await getPeriodQuery(database).execute({ classId: null, childIds: null, ...scope }));
}
