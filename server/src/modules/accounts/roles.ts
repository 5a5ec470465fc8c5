import type { Role } from '../../lib/enums.ts';

export function isStaff(user: { role: Role }): boolean {
  return user.role !== 'parent';
}
