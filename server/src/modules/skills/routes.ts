import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import { skillListSchema } from './schemas.ts';
import { listSkills } from './service.ts';

export function registerSkillRoutes(router: ApiRouter, dependencies: Dependencies): void {
  // The response is the same for every user. Express derives its ETag and answers 304 to a matching `If-None-Match`.
  router.get('/skills', { operationId: 'listSkills', roles: STAFF_ROLES, response: skillListSchema }, () =>
    listSkills(dependencies),
  );
}
