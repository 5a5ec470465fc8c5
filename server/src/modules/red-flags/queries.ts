import { and, count, desc, eq, getTableColumns, lt, ne, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { PAGE_SIZE } from '../../db/pagination.ts';
import { cachePreparedQuery } from '../../db/prepared-queries.ts';
import { getSingleRow } from '../../db/rows.ts';
import { children } from '../../db/tables/children.ts';
import { classes } from '../../db/tables/classes.ts';
import { type RedFlagRow, redFlags } from '../../db/tables/red-flags.ts';
import { skills } from '../../db/tables/skills.ts';
import { users } from '../../db/tables/users.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { isAuthorOrPrincipal } from '../accounts/authorship.ts';
import type { RedFlag, RedFlagChanges, RedFlagFilter } from './schemas.ts';

const isUnresolved = ne(redFlags.status, 'resolved');

/** Returns at most one row more than a page, newest first. */
async function selectRedFlags(
  database: Database,
  user: CurrentUser,
  condition: SQL | undefined,
): Promise<(RedFlagRow & RedFlag)[]> {
  const rows = await database
    .select({
      ...getTableColumns(redFlags),
      childName: sql<string>`${children.firstName} || ' ' || ${children.lastName}`,
      className: classes.name,
      skillText: user.language === 'en' ? skills.textEn : skills.textAf,
      authorName: users.name,
    })
    .from(redFlags)
    .innerJoin(children, eq(children.id, redFlags.childId))
    .innerJoin(classes, eq(classes.id, children.classId))
    .innerJoin(users, eq(users.id, redFlags.authorId))
    .leftJoin(skills, eq(skills.id, redFlags.skillId))
    .where(and(eq(redFlags.schoolId, user.schoolId), condition))
    .orderBy(desc(redFlags.sequenceNumber))
    .limit(PAGE_SIZE + 1);
  return rows.map((row) => ({ ...row, isDeletable: isAuthorOrPrincipal(user, row) }));
}

export async function findRedFlag(
  database: Database,
  user: CurrentUser,
  redFlagId: string,
): Promise<(RedFlagRow & RedFlag) | undefined> {
  const [redFlag] = await selectRedFlags(database, user, eq(redFlags.id, redFlagId));
  return redFlag;
}

/** An archived child's flags are listed only for that `childId`. */
export function selectRedFlagPage(
  database: Database,
  user: CurrentUser,
  { childId, status, cursor }: RedFlagFilter,
): Promise<(RedFlagRow & RedFlag)[]> {
  const condition = and(
    childId ? eq(redFlags.childId, childId) : eq(children.status, 'active'),
    status === 'unresolved' ? isUnresolved : status && eq(redFlags.status, status),
    cursor ? lt(redFlags.sequenceNumber, cursor) : undefined,
  );
  return selectRedFlags(database, user, condition);
}

/** Returns the oldest flag first. */
export function selectUnresolvedRedFlags(database: Database, childId: string): Promise<RedFlagRow[]> {
  return database
    .select()
    .from(redFlags)
    .where(and(eq(redFlags.childId, childId), isUnresolved))
    .orderBy(redFlags.sequenceNumber);
}

const getUnresolvedCountQuery = cachePreparedQuery((database) =>
  database
    .select({ redFlagCount: count() })
    .from(redFlags)
    .innerJoin(children, eq(children.id, redFlags.childId))
    .where(and(eq(redFlags.schoolId, sql.placeholder('schoolId')), eq(children.status, 'active'), isUnresolved))
    .prepare('count_unresolved_red_flags'),
);

/** Counts the open and monitored flags of the school's active children. */
export async function countUnresolvedRedFlags(database: Database, schoolId: string): Promise<number> {
  return getSingleRow(await getUnresolvedCountQuery(database).execute({ schoolId })).redFlagCount;
}

export async function insertRedFlag(database: Database, values: typeof redFlags.$inferInsert): Promise<RedFlagRow> {
  return getSingleRow(await database.insert(redFlags).values(values).returning());
}

export async function updateRedFlagRow(database: Database, redFlagId: string, changes: RedFlagChanges): Promise<void> {
  await database.update(redFlags).set(changes).where(eq(redFlags.id, redFlagId));
}

export async function deleteRedFlagRow(database: Database, redFlagId: string): Promise<void> {
  await database.delete(redFlags).where(eq(redFlags.id, redFlagId));
}
