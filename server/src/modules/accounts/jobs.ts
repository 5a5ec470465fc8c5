import { lt } from 'drizzle-orm';

import { rateLimits } from '../../db/tables/users.ts';
import type { Dependencies } from '../../dependencies.ts';

export async function deleteExpiredRateLimits({ database }: Dependencies): Promise<void> {
  // rate-limiter-flexible reads the system time, not the injected clock.
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
