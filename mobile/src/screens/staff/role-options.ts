import type { TFunction } from 'i18next';

import type { Role } from '@/api/types';
import type { Option } from '@/components/option';

export function createRoleOptions(t: TFunction, roles: Role[]): Option<Role>[] {
  return roles.map((role) => ({
    value: role,
    label: t(`common.roles.${role}`),
    description: t(`staff.roleHints.${role}`),
  }));
}
