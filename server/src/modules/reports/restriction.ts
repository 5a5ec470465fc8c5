import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import { hasRow } from '../../db/expressions.ts';
import { reports } from '../../db/tables/reports.ts';
import type { Role } from '../../lib/enums.ts';
import { isGuardianOfChild } from '../children/visibility.ts';

/** A user, or the `users` table of the enclosing query. */
interface Reader {
  id: string | Placeholder | AnyPgColumn;
  role: Role | AnyPgColumn;
}

/** A condition on `reports`. A restricted report is for principals and its author, unless they are the child's guardian. */
export function isRestrictedFrom({ id, role }: Reader): SQL {
  const isPrincipalOrAuthor = sql`(${role} = 'principal' or ${reports.authorId} = ${id})`;
  return sql`(${reports.isRestricted} and (${isGuardianOfChild(id, reports.childId)} or not ${isPrincipalOrAuthor}))`;
}

/** For a table whose `refId` can name a report: whether it names one that is restricted from `reader`. */
export function isHiddenReportId(refId: AnyPgColumn, reader: Reader): SQL {
  return hasRow(reports, and(eq(reports.id, refId), isRestrictedFrom(reader)));
}
