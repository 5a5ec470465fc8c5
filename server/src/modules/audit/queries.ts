import { and, desc, eq, getTableColumns, inArray, lt, not, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/connection.ts';
import { PAGE_SIZE } from '../../db/pagination.ts';
import { AUDIT_ACTIONS, auditEntries } from '../../db/tables/audit.ts';
import { children } from '../../db/tables/children.ts';
import { classes } from '../../db/tables/classes.ts';
import { pickupPeople } from '../../db/tables/pickups.ts';
import { reports } from '../../db/tables/reports.ts';
import { type UserRow, users } from '../../db/tables/users.ts';
import { isHiddenReportId } from '../reports/restriction.ts';
import { isHiddenRetainedReportId } from '../retention/queries.ts';
import { CATEGORY_BY_ACTION } from './categories.ts';
import type { AuditEntry, AuditFilter } from './schemas.ts';

const subjects = alias(users, 'subjects');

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
  const { sequenceNumber, refId } = auditEntries;
  const actions = category && AUDIT_ACTIONS.filter((action) => CATEGORY_BY_ACTION[action] === category);
  // A guardian's own pickup row has no name, and takes that of the account.
  const subjectId = sql`coalesce(${pickupPeople.guardianId}, ${refId})`;
  return database
    .select({
      ...getTableColumns(auditEntries),
      actorName: users.name,
      childName: sql<string | null>`${children.firstName} || ' ' || ${children.lastName}`,
      subjectName: sql<string | null>`coalesce(${pickupPeople.name}, ${subjects.name}, ${classes.name})`,
      reportType: reports.reportType,
    })
    .from(auditEntries)
    .leftJoin(users, eq(users.id, auditEntries.actorId))
    .leftJoin(children, eq(children.id, auditEntries.childId))
    .leftJoin(pickupPeople, eq(pickupPeople.id, refId))
    .leftJoin(subjects, eq(subjects.id, subjectId))
    .leftJoin(classes, eq(classes.id, refId))
    .leftJoin(reports, eq(reports.id, refId))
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
