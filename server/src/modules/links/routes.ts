import { z } from 'zod';

import { LINK_PURPOSES } from '../../db/tables/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { languageSchema } from '../../http/schemas.ts';
import { renderLinkPage } from './page.ts';

const linkParamsSchema = z.object({ language: languageSchema, target: z.enum([...LINK_PURPOSES, 'notifications']) });
const linkQuerySchema = z.object({ token: z.string().optional() });

export function registerLinkRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get(
    '/links/:language/:target',
    { operationId: 'getLinkPage', roles: 'public', params: linkParamsSchema, query: linkQuerySchema, response: 'file' },
    ({ params, query }) => renderLinkPage(dependencies, { ...params, ...query }),
  );
}
