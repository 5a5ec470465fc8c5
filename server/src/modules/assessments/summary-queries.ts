import { and, desc, eq, isNotNull, lt, not, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { PAGE_SIZE } from '../../db/pagination.ts';
import { assessments, skillRatings } from '../../db/tables/assessments.ts';
import { children } from '../../db/tables/children.ts';
import { reports } from '../../db/tables/reports.ts';
import { type UserRow, users } from '../../db/tables/users.ts';
import { isStaff } from '../accounts/roles.ts';
import { isGuardianOfChild } from '../children/visibility.ts';
import { getReportColumns, isReportVisibleTo, type Report } from '../reports/queries.ts';
import { getAllowedActions } from '../reports/state-machine.ts';
import type { SchoolTerm } from '../schools/terms.ts';
import type { AssessmentFilter, AssessmentSummary } from './schemas.ts';

export type AssessmentReport = Report & AssessmentSummary;

/** The version that guardians see. */
const isPublishedVersion = and(eq(reports.status, 'approved'), not(reports.isSuperseded));

export function isLatestVersionInTerm({ year, term }: SchoolTerm): SQL | undefined {
  return and(eq(assessments.year, year), eq(assessments.term, term), reports.isLatestVersion);
}

/** Returns the assessments visible to `user` that meet `condition`, newest first. */
async function selectSummaries(
  database: Database,
  user: UserRow,
  condition: SQL | undefined,
  limit?: number,
): Promise<AssessmentReport[]> {
  const query = database
    .select({
      ...getReportColumns(user),
      templateId: assessments.templateId,
      templateName: user.language === 'en' ? assessments.templateNameEn : assessments.templateNameAf,
      year: assessments.year,
      term: assessments.term,
      skillCount: sql<number>`cardinality(${assessments.skillIds})`,
      ratedCount: database.$count(
        skillRatings,
        and(eq(skillRatings.assessmentId, reports.id), isNotNull(skillRatings.rating)),
      ),
    })
    .from(reports)
    .innerJoin(assessments, eq(assessments.id, reports.id))
    .innerJoin(children, eq(children.id, reports.childId))
    .innerJoin(users, eq(users.id, reports.authorId))
    .where(and(isReportVisibleTo(user), condition))
    .orderBy(desc(reports.sequenceNumber));
  const rows = await (limit ? query.limit(limit) : query);
  return rows.map((row) => ({ ...row, allowedActions: getAllowedActions(row, user.role) }));
}

export async function findAssessmentSummary(
  database: Database,
  user: UserRow,
  assessmentId: string,
): Promise<AssessmentReport | undefined> {
  const [summary] = await selectSummaries(database, user, eq(reports.id, assessmentId));
  return summary;
}

/** Lists one version of each assessment: the published one for a parent or `status=approved`, otherwise the latest. */
export function selectAssessmentPage(
  database: Database,
  user: UserRow,
  { childId, classId, authorId, status, cursor }: AssessmentFilter,
): Promise<AssessmentReport[]> {
  const condition = and(
    isStaff(user) && status !== 'approved' ? reports.isLatestVersion : isPublishedVersion,
    childId ? eq(reports.childId, childId) : undefined,
    classId ? eq(assessments.classId, classId) : undefined,
    authorId ? eq(reports.authorId, authorId) : undefined,
    status ? eq(reports.status, status) : undefined,
    cursor ? lt(reports.sequenceNumber, cursor) : undefined,
  );
  return selectSummaries(database, user, condition, PAGE_SIZE + 1);
}

export function selectSubmittedAssessments(database: Database, user: UserRow): Promise<AssessmentReport[]> {
  return selectSummaries(database, user, eq(reports.status, 'submitted'));
}

export function selectClassAssessments(
  database: Database,
  user: UserRow,
  classId: string,
  schoolTerm: SchoolTerm,
): Promise<AssessmentReport[]> {
  return selectSummaries(database, user, and(eq(children.classId, classId), isLatestVersionInTerm(schoolTerm)));
}

export function selectFamilyAssessments(database: Database, user: UserRow): Promise<AssessmentReport[]> {
  return selectSummaries(database, user, and(isGuardianOfChild(user.id, reports.childId), isPublishedVersion));
}
