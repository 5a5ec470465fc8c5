import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { hasGuardianLinks } from '../guardians/queries.ts';
import { hasProfessionalFeatures } from '../plans/plan.ts';
import { updateUserRow } from './queries.ts';
import type { Account, AccountChanges } from './schemas.ts';

export async function getAccount({ database, clock }: Dependencies, user: CurrentUser): Promise<Account> {
  return {
    ...user,
    hasProfessionalFeatures: hasProfessionalFeatures(user.school, clock.getTime()),
    babyAddon: user.school.babyAddon,
    schoolName: user.school.name,
    schoolErasureDate: user.school.erasureDate,
    isGuardian: await hasGuardianLinks(database, user.id),
  };
}

export async function updateAccount(
  dependencies: Dependencies,
  user: CurrentUser,
  changes: AccountChanges,
): Promise<Account> {
  const updatedUser = await updateUserRow(dependencies.database, user.id, changes);
  return getAccount(dependencies, { ...updatedUser, school: user.school });
}
