import { createPage, type Page } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import { getChild } from '../children/service.ts';
import { findClass } from '../classes/queries.ts';
import type { AssessmentFilter, AssessmentSummary } from './schemas.ts';
import { selectAssessmentPage, selectFamilyAssessments, selectSubmittedAssessments } from './summary-queries.ts';

export async function listAssessments(
  dependencies: Dependencies,
  user: CurrentUser,
  filter: AssessmentFilter,
): Promise<Page<AssessmentSummary>> {
  if (filter.childId) await getChild(dependencies, user, filter.childId);
  if (filter.classId && !(await findClass(dependencies.database, user.schoolId, filter.classId))) {
    throw new NotFoundError('classId', filter.classId);
  }
  return createPage(await selectAssessmentPage(dependencies.database, user, filter));
}

/** Returns the longest-waiting assessment first. */
export async function listSubmittedAssessments(
  { database }: Dependencies,
  user: CurrentUser,
): Promise<AssessmentSummary[]> {
  const assessments = await selectSubmittedAssessments(database, user);
  return assessments.toSorted((first, second) => Number(first.submittedAt) - Number(second.submittedAt));
}

/** Returns the approved assessments of the user's own children, most recently approved first. */
export async function listFamilyAssessments(
  { database }: Dependencies,
  user: CurrentUser,
): Promise<AssessmentSummary[]> {
  const assessments = await selectFamilyAssessments(database, user);
  return assessments.toSorted((first, second) => Number(second.approvedAt) - Number(first.approvedAt));
}
