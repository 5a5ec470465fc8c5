import { and, eq, type Placeholder, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import { hasRow } from '../../db/expressions.ts';
import { children, guardianLinks } from '../../db/tables/children.ts';
import { isStaff } from '../accounts/roles.ts';
import type { Viewer } from '../accounts/viewer.ts';

export function isGuardianOfChild(userId: string | Placeholder | AnyPgColumn, childId: AnyPgColumn): SQL<boolean> {
  return hasRow(guardianLinks, and(eq(guardianLinks.childId, childId), eq(guardianLinks.userId, userId)));
}

/** Staff see every child of their school. A parent sees the children linked to them. */
export function isChildVisibleTo(user: Viewer): SQL | undefined {
  return and(eq(children.schoolId, user.schoolId), isStaff(user) ? undefined : isGuardianOfChild(user.id, children.id));
}
