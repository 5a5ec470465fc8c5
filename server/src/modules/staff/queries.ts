import { and, eq, getTableColumns, inArray } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { collateAlphabetically, hasRow } from '../../db/expressions.ts';
import { guardianLinks } from '../../db/tables/children.ts';
import { classes } from '../../db/tables/classes.ts';
import { users } from '../../db/tables/users.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import { hasOpenInvite } from '../invites/queries.ts';
import type { StaffMember } from './schemas.ts';

export function selectStaff(database: Database, schoolId: string, now: Date): Promise<StaffMember[]> {
  return database
    .select({
      ...getTableColumns(users),
      className: classes.name,
      hasOpenInvite: hasOpenInvite(now),
      isGuardian: hasRow(guardianLinks, eq(guardianLinks.userId, users.id)),
    })
    .from(users)
    .leftJoin(classes, eq(classes.id, users.classId))
    .where(and(eq(users.schoolId, schoolId), inArray(users.role, STAFF_ROLES)))
    .orderBy(collateAlphabetically(users.name));
}

export async function countActivePrincipals(database: Database, schoolId: string): Promise<number> {
  return database.$count(
    users,
    and(eq(users.schoolId, schoolId), eq(users.role, 'principal'), eq(users.status, 'active')),
  );
}
