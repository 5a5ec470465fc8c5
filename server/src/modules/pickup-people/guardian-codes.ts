import type { UserRow } from '../../db/tables/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { summarizePerson } from './permissions.ts';
import { selectGuardianRows, upsertGuardianRows } from './queries.ts';
import type { PersonSummary } from './schemas.ts';
import { generateQrToken } from './tokens.ts';

/** Gives the guardian one code per child. Linking a current guardian again does not restore a withdrawn right. */
export function issueGuardianCodes(
  { database, clock }: Dependencies,
  { id: guardianId, schoolId }: UserRow,
  childIds: string[],
): Promise<void> {
  const createdAt = clock.getTime();
  return upsertGuardianRows(
    database,
    childIds.map((childId) => ({
      schoolId,
      childId,
      guardianId,
      isGuardian: true,
      qrToken: generateQrToken(),
      createdAt,
    })),
  );
}

/** Loads the user's own code for every child at once, and returns a function that selects one child's. */
export async function loadGuardianCodes(
  { database }: Dependencies,
  user: CurrentUser,
): Promise<(childId: string) => PersonSummary | null> {
  const rows = await selectGuardianRows(database, user.id);
  return (childId) => {
    const person = rows.find((row) => row.childId === childId);
    return person ? summarizePerson(user, person, [person]) : null;
  };
}
