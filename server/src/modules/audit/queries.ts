import { and, desc, eq, getTableColumns, inArray, lt, not, type SQL, sql, type Table } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/connection.ts';
import { PAGE_SIZE } from '../../db/pagination.ts';
import { AUDIT_ACTIONS, auditEntries } from '../../db/tables/audit.ts';
import { children } from '../../db/tables/children.ts';
import { classes } from '../../db/tables/classes.ts';
import { pickupPeople } from '../../db/tables/pickups.ts';
import { reports } from '../../db/tables/reports.ts';
import { type UserRow, users } from '../../db/tables/users.ts';
import type { ReportType } from '../../lib/enums.ts';
import { isHiddenReportId } from '../reports/restriction.ts';
import { isHiddenRetainedReportId } from '../retention/queries.ts';
import { CATEGORY_BY_ACTION } from './categories.ts';
import type { AuditEntry, AuditFilter } from './schemas.ts';

/** A scalar subquery. Six left joins in its place take PostgreSQL several times as long to plan as to run. */
function selectById<Value>(
  value: PgColumn | SQL,
  table: Table & { id: PgColumn },
  id: PgColumn | SQL,
): SQL<Value | null> {
  return sql`(select ${value} from ${table} where ${eq(table.id, id)})`;
}

export function isAuditEntryVisibleTo(principal: UserRow): SQL | undefined {
  return and(
    eq(auditEntries.schoolId, principal.schoolId),
    not(isHiddenReportId(auditEntries.refId, principal)),
    not(isHiddenRetainedReportId(auditEntries.refId, principal)),
  );
}

export function selectAuditPage(
  database: Database,
  principal: UserRow,
  { category, cursor }: AuditFilter,
): Promise<Omit<AuditEntry, 'category'>[]> {
  const { sequenceNumber, actorId, childId, refId } = auditEntries;
  const actions = category && AUDIT_ACTIONS.filter((action) => CATEGORY_BY_ACTION[action] === category);
  // A guardian's own pickup row has no name, and takes that of the account.
  const subjectId = sql`coalesce(${selectById(pickupPeople.guardianId, pickupPeople, refId)}, ${refId})`;
  const subjectNames = [
    selectById(pickupPeople.name, pickupPeople, refId),
    selectById(users.name, users, subjectId),
    selectById(classes.name, classes, refId),
  ];
  return database
    .select({
      ...getTableColumns(auditEntries),
      actorName: selectById<string>(users.name, users, actorId),
      childName: selectById<string>(sql`${children.firstName} || ' ' || ${children.lastName}`, children, childId),
      subjectName: sql<string | null>`coalesce(${sql.join(subjectNames, sql`, `)})`,
      reportType: selectById<ReportType>(reports.reportType, reports, refId),
    })
    .from(auditEntries)
    .where(
      and(
        isAuditEntryVisibleTo(principal),
        actions && inArray(auditEntries.action, actions),
        cursor ? lt(sequenceNumber, cursor) : undefined,
      ),
    )
    .orderBy(desc(sequenceNumber))
    .limit(PAGE_SIZE + 1);
}
