import { and, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { collateAlphabetically, isAnyOf, isAnyOfOptionalIds } from '../../db/expressions.ts';
import { getSingleRow } from '../../db/rows.ts';
import { children, type ChildRow } from '../../db/tables/children.ts';
import { classes } from '../../db/tables/classes.ts';
import type { UserRow } from '../../db/tables/users.ts';
import type { AgeBand } from '../../lib/enums.ts';
import { type PreparableQuery, prepareViewerQuery, type Viewer } from '../accounts/viewer.ts';
import { buildThumbnailUrl } from '../media/storage.ts';
import type { ChildFilter } from './schemas.ts';
import { isChildVisibleTo, isGuardianOfChild } from './visibility.ts';

export interface Child extends ChildRow {
  className: string;
  ageBand: AgeBand;
  isInBabyClass: boolean;
  photoUrl: string | null;
}

/** The thumbnail of the profile photo, for a query on `children`. It is null without photo consent. */
export const childPhotoUrl = sql<string | null>`case when ${children.hasPhotoConsent}
  then replace(${buildThumbnailUrl(':mediaId')}, ':mediaId', ${children.photoMediaId}::text) end`;

function selectVisibleChildren(database: Database, user: Viewer, condition: SQL | undefined): PreparableQuery<Child> {
  return database
    .select({
      ...getTableColumns(children),
      className: classes.name,
      ageBand: classes.ageBand,
      isInBabyClass: classes.isBaby,
      photoUrl: childPhotoUrl,
    })
    .from(children)
    .innerJoin(classes, eq(classes.id, children.classId))
    .where(and(isChildVisibleTo(user), condition))
    .orderBy(children.status, collateAlphabetically(children.firstName), collateAlphabetically(children.lastName));
}

const selectFilteredChildren = prepareViewerQuery('select_children', (database, viewer) => {
  const isInClass = isAnyOfOptionalIds(children.classId, sql.placeholder('classIds'));
  return selectVisibleChildren(database, viewer, and(eq(children.status, sql.placeholder('status')), isInClass));
});

export function selectChildren(
  database: Database,
  user: UserRow,
  { classId, status = 'active' }: ChildFilter,
): Promise<Child[]> {
  return selectFilteredChildren(database, user, { status, classIds: classId && [classId] });
}

const selectListedChildren = prepareViewerQuery('select_children_by_ids', (database, viewer) =>
  selectVisibleChildren(database, viewer, isAnyOf(children.id, sql.placeholder('childIds'))),
);

export function selectChildrenByIds(database: Database, user: UserRow, childIds: string[]): Promise<Child[]> {
  return selectListedChildren(database, user, { childIds });
}

/** Returns the children of whom `user` is a guardian, whatever the user's role, archived ones last. */
export const selectOwnChildren = prepareViewerQuery('select_own_children', (database, viewer) =>
  selectVisibleChildren(database, viewer, isGuardianOfChild(viewer.id, children.id)),
);

/** Includes the archived children. */
export function selectSchoolChildren(database: Database, schoolId: string): Promise<ChildRow[]> {
  return database.select().from(children).where(eq(children.schoolId, schoolId));
}

/** Serialises, until the transaction ends, the changes that depend on a child's other records. */
export function lockChildRows(database: Database, childIds: string[]): Promise<ChildRow[]> {
  return database
    .select()
    .from(children)
    .where(inArray(children.id, childIds))
    .orderBy(children.id)
    .for('no key update');
}

export async function insertChild(database: Database, values: typeof children.$inferInsert): Promise<ChildRow> {
  return getSingleRow(await database.insert(children).values(values).returning());
}

export async function updateChildRow(database: Database, childId: string, changes: Partial<ChildRow>): Promise<void> {
  await database.update(children).set(changes).where(eq(children.id, childId));
}
