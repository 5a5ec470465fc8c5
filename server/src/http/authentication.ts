import { and, eq, sql } from 'drizzle-orm';

import { type SchoolRow, schools } from '../db/tables/schools.ts';
import { type UserRow, users } from '../db/tables/users.ts';
import type { Dependencies } from '../dependencies.ts';
import { verifyAccessToken } from './access-token.ts';
import { ApiError } from './errors.ts';

export interface CurrentUser extends UserRow {
  school: SchoolRow;
}

export type Authenticator = (authorizationHeader: string | undefined) => Promise<CurrentUser>;

/** Loads the user on every request, so deactivation, a role change and a password reset apply immediately. */
export function createAuthenticator(dependencies: Dependencies): Authenticator {
  const userQuery = dependencies.database
    .select({ user: users, school: schools })
    .from(users)
    .innerJoin(schools, eq(schools.id, users.schoolId))
    .where(and(eq(users.id, sql.placeholder('userId')), eq(users.status, 'active')))
    .prepare('select_current_user');

  return async (authorizationHeader) => {
    const token = authorizationHeader?.match(/^Bearer (.+)$/)?.[1];
    if (!token) throw new ApiError('UNAUTHENTICATED', 'The Authorization header has no bearer token');
    const claims = await verifyAccessToken(dependencies, token);
    const [row] = await userQuery.execute({ userId: claims.sub });
    if (!row || row.user.tokenVersion !== claims.tokenVersion) {
      throw new ApiError('UNAUTHENTICATED', `The bearer token of userId=${claims.sub} is revoked`);
    }
    return { ...row.user, school: row.school };
  };
}
