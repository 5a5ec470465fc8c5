import { and, eq, isNull, sql } from 'drizzle-orm';

import { type KioskRow, kiosks } from '../db/tables/kiosks.ts';
import { type SchoolRow, schools } from '../db/tables/schools.ts';
import { type UserRow, users } from '../db/tables/users.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Role } from '../lib/enums.ts';
import { hasSchoolAccess } from '../modules/schools/access.ts';
import { type AccessTokenClaims, createTokenVerifier } from './access-token.ts';
import { ApiError } from './errors.ts';

export interface CurrentUser extends UserRow {
  school: SchoolRow;
}

export interface CurrentKiosk extends KioskRow {
  school: SchoolRow;
}

/** Has either a `user` or a `kiosk`. */
export interface Caller {
  role: Role | 'kiosk';
  school: SchoolRow;
  user?: CurrentUser;
  kiosk?: CurrentKiosk;
}

export type Authenticator = (authorizationHeader: string | undefined) => Promise<Caller>;

/** Loads the caller on every request, so a revocation, deactivation, role change or password reset applies at once. */
export function createAuthenticator(dependencies: Dependencies): Authenticator {
  const verifyToken = createTokenVerifier(dependencies);
  const userQuery = dependencies.database
    .select({ user: users, school: schools })
    .from(users)
    .innerJoin(schools, eq(schools.id, users.schoolId))
    .where(and(eq(users.id, sql.placeholder('userId')), eq(users.status, 'active')))
    .prepare('select_current_user');
  const kioskQuery = dependencies.database
    .select({ kiosk: kiosks, school: schools })
    .from(kiosks)
    .innerJoin(schools, eq(schools.id, kiosks.schoolId))
    .where(and(eq(kiosks.id, sql.placeholder('kioskId')), isNull(kiosks.revokedAt)))
    .prepare('select_current_kiosk');

  async function loadUser({ sub: userId, tokenVersion }: AccessTokenClaims): Promise<Caller> {
    const [row] = await userQuery.execute({ userId });
    if (!row || row.user.tokenVersion !== tokenVersion) {
      throw new ApiError('UNAUTHENTICATED', `The bearer token of userId=${userId} is revoked`);
    }
    const { user, school } = row;
    return { role: user.role, school, user: { ...user, school } };
  }

  async function loadKiosk({ sub: kioskId }: AccessTokenClaims): Promise<Caller> {
    const [row] = await kioskQuery.execute({ kioskId });
    if (!row) throw new ApiError('UNAUTHENTICATED', `The bearer token of kioskId=${kioskId} is revoked`);
    const { kiosk, school } = row;
    return { role: 'kiosk', school, kiosk: { ...kiosk, school } };
  }

  return async (authorizationHeader) => {
    const token = authorizationHeader?.match(/^Bearer (.+)$/)?.[1];
    if (!token) throw new ApiError('UNAUTHENTICATED', 'The Authorization header has no bearer token');
    const claims = await verifyToken(token);
    const caller = await (claims.isKiosk ? loadKiosk(claims) : loadUser(claims));
    // A 401, unlike a 403, makes the app delete its cached copy of the school's data.
    if (!hasSchoolAccess(caller.school, caller.role)) {
      throw new ApiError('UNAUTHENTICATED', `schoolId=${caller.school.id} is closed to role=${caller.role}`);
    }
    return caller;
  };
}
