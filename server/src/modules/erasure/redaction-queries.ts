import { isDeepStrictEqual } from 'node:util';

import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/connection.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { splitIntoInsertBatches } from '../../db/rows.ts';
import { assessments, skillRatings } from '../../db/tables/assessments.ts';
import { absenceReports } from '../../db/tables/attendance.ts';
import { babyReports } from '../../db/tables/baby-reports.ts';
import { clockCorrections } from '../../db/tables/clock-events.ts';
import { leaveRequests } from '../../db/tables/leave.ts';
import { observations } from '../../db/tables/observations.ts';
import { redFlags } from '../../db/tables/red-flags.ts';
import { reportPdfs, reports } from '../../db/tables/reports.ts';
import { schools } from '../../db/tables/schools.ts';
import { type UserRow, users } from '../../db/tables/users.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import type { ReportType } from '../../lib/enums.ts';
import { PUBLISHED_STATUSES } from '../reports/state-machine.ts';
import { type Redaction, redactValue } from './redaction.ts';

interface FreeTextColumn {
  table: PgTable & { schoolId: PgColumn };
  columnName: string;
  column: PgColumn;
  /** The report whose PDF prints the text. */
  reportId?: PgColumn;
}

export interface ReportReference {
  schoolId: string;
  reportId: string;
  reportType: ReportType;
}

function defineColumns<Name extends string>(
  table: FreeTextColumn['table'] & Record<NoInfer<Name>, PgColumn>,
  columnNames: Name[],
  reportId?: PgColumn,
): FreeTextColumn[] {
  return columnNames.map((columnName) => ({ table, columnName, column: table[columnName], reportId }));
}

/** Incidents, custody notes and emergency details are absent: they protect a child who stays at the school. */
const FREE_TEXT_COLUMNS = [
  ...defineColumns(absenceReports, ['note']),
  ...defineColumns(assessments, ['commentEn', 'commentAf', 'parentSuggestions'], assessments.id),
  ...defineColumns(babyReports, ['entries'], babyReports.id),
  ...defineColumns(clockCorrections, ['reason']),
  ...defineColumns(leaveRequests, ['note', 'declineReason']),
  ...defineColumns(observations, ['text']),
  ...defineColumns(redFlags, ['description', 'parentSuggestionEn', 'parentSuggestionAf']),
  ...defineColumns(reports, ['returnReason']),
  ...defineColumns(skillRatings, ['note'], skillRatings.assessmentId),
];

async function replaceColumnValues(
  database: Database,
  schoolId: string,
  { table, columnName, column }: FreeTextColumn,
  replacements: { value: unknown; redactedValue: unknown }[],
): Promise<void> {
  for (const batch of splitIntoInsertBatches(replacements)) {
    const values = batch.map(({ value }) => value);
    const cases = batch.map(
      ({ value, redactedValue }) => sql`when ${eq(column, value)} then ${sql.param(redactedValue, column)}`,
    );
    await database
      .update(table)
      .set({ [columnName]: sql`case ${sql.join(cases, sql` `)} else ${column} end` })
      .where(and(eq(table.schoolId, schoolId), inArray(column, values)));
  }
}

/** Returns the ids of the reports whose text changed. */
export async function redactFreeText(database: Database, schoolId: string, redaction: Redaction): Promise<string[]> {
  const terms = [...redaction.names, ...redaction.identifiers];
  const reportIds: string[] = [];
  for (const freeTextColumn of FREE_TEXT_COLUMNS) {
    const { table, column, reportId } = freeTextColumn;
    const hasTerm = or(...terms.map((term) => sql`strpos(lower(${column}::text), lower(${term})) > 0`));
    const rows = await database
      .selectDistinct({ value: column, reportId: sql<string | null>`${reportId ?? null}::uuid` })
      .from(table)
      .where(and(eq(table.schoolId, schoolId), hasTerm));
    const changedRows = rows
      .map((row) => ({ ...row, redactedValue: redactValue(row.value, redaction) }))
      .filter(({ value, redactedValue }) => !isDeepStrictEqual(redactedValue, value));
    await replaceColumnValues(database, schoolId, freeTextColumn, changedRows);
    reportIds.push(...changedRows.flatMap((row) => row.reportId ?? []));
  }
  return reportIds;
}

/** Returns the approved reports, other than incidents, that `user` wrote or approved or that are in `redactedIds`. */
export function selectReportsNaming(
  database: Database,
  user: UserRow,
  redactedIds: string[],
): Promise<ReportReference[]> {
  return database
    .select({ schoolId: reports.schoolId, reportId: reports.id, reportType: reports.reportType })
    .from(reports)
    .where(
      and(
        eq(reports.schoolId, user.schoolId),
        ne(reports.reportType, 'incident'),
        inArray(reports.status, PUBLISHED_STATUSES),
        or(eq(reports.authorId, user.id), eq(reports.approverId, user.id), isAnyOf(reports.id, redactedIds)),
      ),
    );
}

export async function findActivePrincipal(database: Database, schoolId: string): Promise<CurrentUser | undefined> {
  const [row] = await database
    .select({ user: users, school: schools })
    .from(users)
    .innerJoin(schools, eq(schools.id, users.schoolId))
    .where(and(eq(users.schoolId, schoolId), eq(users.role, 'principal'), eq(users.status, 'active')))
    .limit(1);
  return row && { ...row.user, school: row.school };
}

export function deleteReportPdfs(database: Database, reportId: string): Promise<{ storageKey: string }[]> {
  return database
    .delete(reportPdfs)
    .where(eq(reportPdfs.reportId, reportId))
    .returning({ storageKey: reportPdfs.storageKey });
}
