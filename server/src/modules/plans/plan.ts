import type { SchoolRow } from '../../db/tables/schools.ts';
import { ApiError } from '../../http/errors.ts';
import type { Plan } from '../../lib/enums.ts';
import { countDaysBetween, getSchoolDate } from '../../lib/school-time.ts';

export const TRIAL_DAY_COUNT = 14;

export interface PlanUsage {
  children: number;
  teachers: number;
}

const PROFESSIONAL_LIMITS: PlanUsage = { children: 100, teachers: 20 };

export const PLAN_LIMITS: Record<Plan, PlanUsage> = {
  trial: PROFESSIONAL_LIMITS,
  standard: { children: 30, teachers: 5 },
  professional: PROFESSIONAL_LIMITS,
};

/** An ended trial is Standard from midnight, whether or not the daily job has run. */
export function getPlanStatus(school: SchoolRow, now: Date): { plan: Plan; trialDaysLeft: number } {
  if (school.plan !== 'trial') return { plan: school.plan, trialDaysLeft: 0 };
  const trialDaysLeft = Math.max(0, countDaysBetween(getSchoolDate(now), school.trialEnds));
  return { plan: trialDaysLeft > 0 ? 'trial' : 'standard', trialDaysLeft };
}

export function hasProfessionalFeatures(school: SchoolRow, now: Date): boolean {
  return getPlanStatus(school, now).plan !== 'standard';
}

export function assertProfessionalFeatures(school: SchoolRow, now: Date): void {
  if (!hasProfessionalFeatures(school, now)) {
    throw new ApiError(
      'PLAN_UPGRADE_REQUIRED',
      `This write needs plan=professional; schoolId=${school.id} has plan=standard`,
    );
  }
}
