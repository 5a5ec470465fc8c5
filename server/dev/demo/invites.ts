import { createInvite } from '../../src/modules/invites/service.ts';
import type { DevDependencies } from '../dependencies.ts';
import type { SeededSchool } from './school.ts';

export async function seedOpenInvites(
  dependencies: DevDependencies,
  { principal, classes }: SeededSchool,
): Promise<void> {
  const children = classes.flatMap((seededClass) => seededClass.children);
  const childIds = children.filter((child) => child.lastName === 'Naidoo').map((child) => child.id);
  await createInvite(dependencies, principal, {
    role: 'parent',
    name: 'Kevin Naidoo',
    email: 'kevin@example.com',
    language: 'en',
    relation: 'father',
    phone: '+27835550142',
    childIds,
  });
  await createInvite(dependencies, principal, {
    role: 'teacher',
    name: 'Busi Ngcobo',
    email: 'busi@example.com',
    language: 'en',
  });
}
