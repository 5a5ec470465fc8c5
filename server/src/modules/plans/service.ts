import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { lockSchool } from '../schools/queries.ts';
import { getPlanStatus, PLAN_LIMITS, type PlanUsage } from './plan.ts';
import { countPlanUsage } from './queries.ts';

/**
 * Runs `applyChange` in a transaction that holds the school's lock, and rolls it back if it raises the usage of
 * `resource` above the plan's limit. A school that is already over the limit can still make every other change.
 */
export function runWithinPlanLimit<Result>(
  dependencies: Dependencies,
  schoolId: string,
  resource: keyof PlanUsage,
  applyChange: (transaction: Dependencies) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(dependencies, async (transaction) => {
    const { database, clock } = transaction;
    const now = clock.getTime();
    const { plan } = getPlanStatus(await lockSchool(database, schoolId), now);
    const limit = PLAN_LIMITS[plan][resource];

    const previousCount = await countPlanUsage(database, schoolId, resource, now);
    const result = await applyChange(transaction);
    const count = await countPlanUsage(database, schoolId, resource, now);
    if (count > previousCount && count > limit) {
      const details = { resource, limit, canUpgrade: plan === 'standard' };
      throw new ApiError('PLAN_LIMIT', `${resource}=${count} exceeds limit=${limit} of plan=${plan}`, details);
    }
    return result;
  });
}

export async function getPlanUsage({ database, clock }: Dependencies, schoolId: string): Promise<PlanUsage> {
  const [children, teachers] = await Promise.all([
    countPlanUsage(database, schoolId, 'children', clock.getTime()),
    countPlanUsage(database, schoolId, 'teachers', clock.getTime()),
  ]);
  return { children, teachers };
}
