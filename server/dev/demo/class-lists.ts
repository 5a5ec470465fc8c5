import { insertUser } from '../../src/modules/accounts/queries.ts';
import { linkGuardian } from '../../src/modules/guardians/service.ts';
import type { DevDependencies } from '../dependencies.ts';
import type { SeededSchool } from './school.ts';

const UNINVITED_GUARDIANS = [
  { lastName: 'Zulu', name: 'Themba Zulu', email: 'themba@example.com', language: 'en' },
  { lastName: 'Steyn', name: 'Riaan Steyn', email: 'riaan@example.com', language: 'af' },
] as const;

/** Adds guardians as an import leaves them: linked, and without an invite. */
export async function seedUninvitedGuardians(
  dependencies: DevDependencies,
  { principal, classes }: SeededSchool,
  createdAt: Date,
): Promise<void> {
  const children = classes.flatMap((seededClass) => seededClass.children);
  for (const { lastName, ...profile } of UNINVITED_GUARDIANS) {
    const guardian = await insertUser(dependencies.database, {
      ...profile,
      schoolId: principal.schoolId,
      role: 'parent',
      status: 'invited',
      createdAt,
    });
    const childIds = children.filter((child) => child.lastName === lastName).map((child) => child.id);
    await linkGuardian(dependencies, principal, guardian, childIds, 'guardian');
  }
}
