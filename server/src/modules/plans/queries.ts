import { and, eq, lte, or, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { children } from '../../db/tables/children.ts';
import { type SchoolRow, schools } from '../../db/tables/schools.ts';
import { users } from '../../db/tables/users.ts';
import { hasOpenInvite } from '../invites/queries.ts';
import type { PlanUsage } from './plan.ts';

export async function countPlanUsage(
  database: Database,
  schoolId: string,
  resource: keyof PlanUsage,
  now: Date,
): Promise<number> {
  if (resource === 'children') {
    return database.$count(children, and(eq(children.schoolId, schoolId), eq(children.status, 'active')));
  }
  return database.$count(
    users,
    and(eq(users.schoolId, schoolId), eq(users.role, 'teacher'), or(eq(users.status, 'active'), hasOpenInvite(now))),
  );
}

function isTrialEndingBy(date: string): SQL | undefined {
  return and(eq(schools.plan, 'trial'), lte(schools.trialEnds, date));
}

export function selectTrialsEndingBy(database: Database, date: string): Promise<SchoolRow[]> {
  return database.select().from(schools).where(isTrialEndingBy(date));
}

export function downgradeTrialsEndingBy(database: Database, date: string): Promise<SchoolRow[]> {
  return database.update(schools).set({ plan: 'standard' }).where(isTrialEndingBy(date)).returning();
}
