import { differenceInDays } from 'date-fns/differenceInDays';

import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { getTermProgress, sumReportCounts } from '../assessments/progress-service.ts';
import { selectReturnedAssessments } from '../assessments/summary-queries.ts';
import { buildRegisterOverview, loadOverviewPeriod } from '../attendance/register-service.ts';
import { countGuardianLinks } from '../guardians/queries.ts';
import { getPlanStatus } from '../plans/plan.ts';
import { getPlanUsage } from '../plans/service.ts';
import { countUnresolvedRedFlags } from '../red-flags/queries.ts';
import { countSubmittedReports } from '../reports/queries.ts';
import { getStaffingOverview } from '../staffing/service.ts';
import { getStaffCare } from './care.ts';
import type { SetupChecklist, StaffHome } from './schemas.ts';

/** After this, a school that has no logo or no second staff member is no longer prompted for them. */
const SETUP_PERIOD_DAYS = 30;

async function getSetupChecklist(
  dependencies: Dependencies,
  { role, school }: CurrentUser,
  classCount: number,
): Promise<SetupChecklist | null> {
  const { database, clock } = dependencies;
  if (role !== 'principal' || differenceInDays(clock.getTime(), school.createdAt) > SETUP_PERIOD_DAYS) return null;
  const [usage, guardianLinkCount] = await Promise.all([
    getPlanUsage(dependencies, school.id),
    countGuardianLinks(database, school.id),
  ]);
  const checklist = {
    hasClass: classCount > 0,
    hasChild: usage.children > 0,
    hasTeacher: usage.teachers > 0,
    hasGuardian: guardianLinkCount > 0,
    hasLogo: school.logoMediaId !== null,
  };
  return Object.values(checklist).every(Boolean) ? null : checklist;
}

export async function getStaffHome(dependencies: Dependencies, user: CurrentUser): Promise<StaffHome> {
  const isPrincipal = user.role === 'principal';
  const date = getSchoolDate(dependencies.clock.getTime());
  const [{ classes, ...currentTerm }, period, returnedAssessments, approvalCount, redFlagCount, care] =
    await Promise.all([
      getTermProgress(dependencies, user),
      loadOverviewPeriod(dependencies, user, date),
      selectReturnedAssessments(dependencies.database, user),
      isPrincipal ? countSubmittedReports(dependencies.database, user) : 0,
      countUnresolvedRedFlags(dependencies.database, user.schoolId),
      getStaffCare(dependencies, user),
    ]);
  const [setupChecklist, staffing] = await Promise.all([
    getSetupChecklist(dependencies, user, classes.length),
    getStaffingOverview(dependencies, user, { date, classes, period }),
  ]);
  const ownClass = isPrincipal ? undefined : classes.find((schoolClass) => schoolClass.isOwnClass);
  return {
    ...getPlanStatus(user.school, dependencies.clock.getTime()),
    childCount: classes.reduce((sum, schoolClass) => sum + schoolClass.childCount, 0),
    currentTerm,
    classes,
    reportCounts: ownClass?.reportCounts ?? sumReportCounts(classes.map((schoolClass) => schoolClass.reportCounts)),
    approvalCount,
    redFlagCount,
    care,
    returnedAssessments,
    setupChecklist,
    attendance: buildRegisterOverview(period, user, date),
    staffing,
  };
}
