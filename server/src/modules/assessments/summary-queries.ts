import { and, desc, eq, isNotNull, lt, type Placeholder, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { PAGE_SIZE } from '../../db/pagination.ts';
import { assessments, skillRatings } from '../../db/tables/assessments.ts';
import { children } from '../../db/tables/children.ts';
import { reports } from '../../db/tables/reports.ts';
import { type UserRow, users } from '../../db/tables/users.ts';
import { isStaff } from '../accounts/roles.ts';
import { type PreparableQuery, prepareViewerQuery, type Viewer, type ViewerQuery } from '../accounts/viewer.ts';
import { isGuardianOfChild } from '../children/visibility.ts';
import {
  getReportColumns,
  hasReportStatus,
  hasReportType,
  isPublishedVersion,
  isReportVisibleTo,
  type Report,
} from '../reports/queries.ts';
import { getAllowedActions } from '../reports/state-machine.ts';
import type { SchoolTerm } from '../schools/terms.ts';
import type { AssessmentFilter, AssessmentSummary } from './schemas.ts';

export type AssessmentReport = Report & AssessmentSummary;
type SummaryRow = Omit<AssessmentReport, 'allowedActions'>;

export function isLatestVersionInTerm(
  schoolId: string | Placeholder,
  { year, term }: Record<keyof SchoolTerm, number | Placeholder>,
): SQL | undefined {
  return and(
    eq(assessments.schoolId, schoolId),
    eq(assessments.year, year),
    eq(assessments.term, term),
    reports.isLatestVersion,
  );
}

/** Selects the assessments visible to `user` that meet `condition`, newest first. */
function selectSummaries(
  database: Database,
  user: Viewer,
  condition: SQL | undefined,
  limit?: number,
): PreparableQuery<SummaryRow> {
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
    .where(and(hasReportType('assessment'), isReportVisibleTo(user), condition))
    .orderBy(desc(reports.sequenceNumber));
  return limit ? query.limit(limit) : query;
}

function addAllowedActions(rows: SummaryRow[], { role }: UserRow): AssessmentReport[] {
  return rows.map((row) => ({ ...row, allowedActions: getAllowedActions(row, role) }));
}

function prepareSummaryQuery(
  name: string,
  buildCondition: (viewer: Viewer) => SQL | undefined,
): ViewerQuery<AssessmentReport> {
  const selectRows = prepareViewerQuery(name, (database, viewer) =>
    selectSummaries(database, viewer, buildCondition(viewer)),
  );
  return async (database, user, values) => addAllowedActions(await selectRows(database, user, values), user);
}

const selectSummaryById = prepareSummaryQuery('select_assessment', () =>
  eq(reports.id, sql.placeholder('assessmentId')),
);

export async function findAssessmentSummary(
  database: Database,
  user: UserRow,
  assessmentId: string,
): Promise<AssessmentReport | undefined> {
  const [summary] = await selectSummaryById(database, user, { assessmentId });
  return summary;
}

/** Lists one version of each assessment: the published one for a parent or `status=approved`, otherwise the latest. */
export async function selectAssessmentPage(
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
  return addAllowedActions(await selectSummaries(database, user, condition, PAGE_SIZE + 1), user);
}

export const selectSubmittedAssessments = prepareSummaryQuery('select_submitted_assessments', () =>
  hasReportStatus('submitted'),
);

export const selectReturnedAssessments = prepareSummaryQuery('select_returned_assessments', (viewer) =>
  and(hasReportStatus('returned'), eq(reports.authorId, viewer.id)),
);

export async function selectClassAssessments(
  database: Database,
  user: UserRow,
  classId: string,
  schoolTerm: SchoolTerm,
): Promise<AssessmentReport[]> {
  const condition = and(eq(children.classId, classId), isLatestVersionInTerm(user.schoolId, schoolTerm));
  return addAllowedActions(await selectSummaries(database, user, condition), user);
}

export const selectFamilyAssessments = prepareSummaryQuery('select_family_assessments', (viewer) =>
  and(isGuardianOfChild(viewer.id, reports.childId), isPublishedVersion),
);
