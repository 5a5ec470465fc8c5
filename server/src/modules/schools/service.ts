import type { SchoolRow, TermDates } from '../../db/tables/schools.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import { FieldError } from '../../http/errors.ts';
import { addDaysToDate, getSchoolDate, getYearOfDate } from '../../lib/school-time.ts';
import { assertProfessionalFeatures, getPlanStatus, PLAN_LIMITS, TRIAL_DAY_COUNT } from '../plans/plan.ts';
import { getPlanUsage } from '../plans/service.ts';
import { getLogoUrl } from './logo.ts';
import { insertSchool, lockSchool, updateSchoolRow } from './queries.ts';
import type { School, SchoolChanges } from './schemas.ts';
import { getCurrentTerm } from './terms.ts';

export function createSchool({ database, clock }: Dependencies, name: string): Promise<SchoolRow> {
  const createdAt = clock.getTime();
  return insertSchool(database, {
    name,
    createdAt,
    trialEnds: addDaysToDate(getSchoolDate(createdAt), TRIAL_DAY_COUNT),
  });
}

export async function getSchool(dependencies: Dependencies, school: SchoolRow): Promise<School> {
  const now = dependencies.clock.getTime();
  return {
    ...school,
    ...getPlanStatus(school, now),
    logoUrl: getLogoUrl(school),
    usage: await getPlanUsage(dependencies, school.id),
    planLimits: PLAN_LIMITS,
    currentTerm: getCurrentTerm(school, now),
  };
}

export async function updateSchool(
  dependencies: Dependencies,
  school: SchoolRow,
  changes: SchoolChanges,
): Promise<School> {
  const ratioRules = changes.ratioRules && { ...school.ratioRules, ...changes.ratioRules };
  if (ratioRules) assertProfessionalFeatures(school, dependencies.clock.getTime());
  return getSchool(dependencies, await updateSchoolRow(dependencies.database, school.id, { ...changes, ratioRules }));
}

function validateTermDates(year: number, terms: TermDates[]): void {
  terms.forEach((term, index) => {
    for (const field of ['startDate', 'endDate'] as const) {
      if (getYearOfDate(term[field]) !== year) {
        throw new FieldError(
          `terms.${index}.${field}`,
          'date_outside_year',
          `${field}=${term[field]} is outside year=${year}`,
        );
      }
    }
    const previousEndDate = terms[index - 1]?.endDate;
    if (previousEndDate && term.startDate <= previousEndDate) {
      throw new FieldError(
        `terms.${index}.startDate`,
        'date_overlap',
        `startDate=${term.startDate} is not after the previous endDate=${previousEndDate}`,
      );
    }
    if (term.endDate < term.startDate) {
      throw new FieldError(
        `terms.${index}.endDate`,
        'date_order',
        `endDate=${term.endDate} is before startDate=${term.startDate}`,
      );
    }
  });
}

export function setTermDates(
  dependencies: Dependencies,
  schoolId: string,
  year: number,
  terms: TermDates[],
): Promise<void> {
  validateTermDates(year, terms);
  return runInTransaction(dependencies, async ({ database }) => {
    const { termDates } = await lockSchool(database, schoolId);
    await updateSchoolRow(database, schoolId, { termDates: { ...termDates, [year]: terms } });
  });
}
