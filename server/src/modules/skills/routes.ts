import type { ApiRouter } from '../../http/api-router.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import { skillListSchema } from './schemas.ts';
import { SKILL_LIST } from './service.ts';

export function registerSkillRoutes(router: ApiRouter): void {
  // The response is the same for every user. Express derives its ETag and answers 304 to a matching `If-None-Match`.
  router.get('/skills', { operationId: 'listSkills', roles: STAFF_ROLES, response: skillListSchema }, () => SKILL_LIST);
}
