import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { summarizePerson } from './permissions.ts';
import { selectGuardianRows, upsertGuardianRows } from './queries.ts';
import type { PersonSummary } from './schemas.ts';
import { generateQrToken } from './tokens.ts';

/** Gives each link a code. Linking a current guardian again does not restore a withdrawn right. */
export function issueGuardianCodes(
  { database, clock }: Dependencies,
  links: { schoolId: string; childId: string; userId: string }[],
): Promise<void> {
  const createdAt = clock.getTime();
  return upsertGuardianRows(
    database,
    links.map(({ schoolId, childId, userId }) => ({
      schoolId,
      childId,
      guardianId: userId,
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
