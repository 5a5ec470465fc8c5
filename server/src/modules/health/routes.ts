import { z } from 'zod';

import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';

export function registerHealthRoutes(router: ApiRouter, { pool }: Dependencies): void {
  router.get(
    '/health',
    { operationId: 'getHealth', roles: 'public', response: z.object({ status: z.string() }) },
    async () => {
      await pool.query('select 1');
      return { status: 'ok' };
    },
  );
}
