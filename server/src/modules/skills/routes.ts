import type { ApiRouter } from '../../http/api-router.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import { skillListSchema } from './schemas.ts';
import { SKILL_LIST } from './service.ts';

export function registerSkillRoutes(router: ApiRouter): void {
  router.get(
    '/skills',
    { operationId: 'listSkills', roles: STAFF_ROLES, response: skillListSchema, isResponseConstant: true },
    () => SKILL_LIST,
  );
}
