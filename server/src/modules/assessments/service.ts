import { randomUUID } from 'node:crypto';

import { getSingleRow } from '../../db/rows.ts';
import type { AssessmentRow, SkillRatingRow } from '../../db/tables/assessments.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import { getLocalizedField } from '../../i18n/translator.ts';
import type { Language } from '../../lib/enums.ts';
import { groupBy } from '../../lib/group-by.ts';
import { isStaff } from '../accounts/roles.ts';
import type { Child } from '../children/queries.ts';
import { getChild } from '../children/service.ts';
import { selectGuardianLanguages } from '../guardians/queries.ts';
import { listTermObservations } from '../observations/service.ts';
import { selectUnresolvedRedFlags } from '../red-flags/queries.ts';
import { createDraftReports, editDraftOnce } from '../reports/service.ts';
import { getOutputLanguage } from '../schools/language-policy.ts';
import { lockSchool } from '../schools/queries.ts';
import { getCurrentTerm, type SchoolTerm } from '../schools/terms.ts';
import { getAreaName } from '../skills/areas.ts';
import { getTemplate } from '../templates/service.ts';
import { selectLatestRatings } from './history-queries.ts';
import {
  insertAssessments,
  selectAssessedSkills,
  selectAssessmentRow,
  selectSkillRatings,
  selectTermAssessments,
  updateAssessmentRow,
  upsertSkillRatings,
} from './queries.ts';
import type { AssessedArea, Assessment, CommentChanges, NewAssessment, RatingChanges } from './schemas.ts';
import { findAssessmentSummary } from './summary-queries.ts';

export async function getAssessedAreas(
  { database }: Dependencies,
  assessmentId: string,
  language: Language,
): Promise<AssessedArea[]> {
  const skillsByArea = groupBy(await selectAssessedSkills(database, assessmentId), (skill) => skill.area);
  return Array.from(skillsByArea, ([area, skills]) => ({
    area,
    name: getAreaName(area, language),
    skills: skills.map((skill) => ({ ...skill, text: getLocalizedField(skill, 'text', language) })),
  }));
}

type StaffContext = Pick<Assessment, 'guardianLanguages' | 'previousRatings' | 'redFlags' | 'observations'>;

/** What the editor shows beside the ratings. A parent gets none of it. */
async function getStaffContext(
  dependencies: Dependencies,
  user: CurrentUser,
  childId: string,
  { skillIds, year, term }: AssessmentRow,
): Promise<StaffContext> {
  if (!isStaff(user))
    return { guardianLanguages: [user.language], previousRatings: [], redFlags: [], observations: [] };
  const { database } = dependencies;
  return {
    guardianLanguages: await selectGuardianLanguages(database, childId),
    previousRatings: await selectLatestRatings(database, childId, skillIds, { year, term }),
    redFlags: await selectUnresolvedRedFlags(database, childId),
    observations: await listTermObservations(dependencies, user, childId, { year, term }),
  };
}

export async function getAssessment(
  dependencies: Dependencies,
  user: CurrentUser,
  assessmentId: string,
): Promise<Assessment> {
  const { database } = dependencies;
  const summary = await findAssessmentSummary(database, user, assessmentId);
  if (!summary) throw new NotFoundError('reportId', assessmentId);
  const row = await selectAssessmentRow(database, assessmentId);
  return {
    ...summary,
    ...(await getStaffContext(dependencies, user, summary.childId, row)),
    commentEn: row.commentEn,
    commentAf: row.commentAf,
    outputLanguage: getOutputLanguage(user.school, summary.childLanguage),
    areas: await getAssessedAreas(dependencies, assessmentId, user.language),
  };
}

/** A child has one assessment per template and term. Returns the id of its latest version for each of `children`. */
export async function startMissingAssessments(
  dependencies: Dependencies,
  user: CurrentUser,
  children: Child[],
  { templateId, ...requestedTerm }: { templateId: string } & Partial<SchoolTerm>,
): Promise<string[]> {
  const { schoolId } = user;
  const schoolTerm = { ...getCurrentTerm(user.school, dependencies.clock.getTime()), ...requestedTerm };
  const { nameEn, nameAf, skillIds } = await getTemplate(dependencies, user, templateId);
  const content = { ...schoolTerm, schoolId, templateId, templateNameEn: nameEn, templateNameAf: nameAf, skillIds };

  return runInTransaction(dependencies, async (transaction) => {
    const { database } = transaction;
    await lockSchool(database, schoolId);
    const termAssessments = await selectTermAssessments(database, schoolId, schoolTerm);
    const childAssessments = children.map(({ id: childId, classId }) => {
      const existing = termAssessments.find((row) => row.childId === childId && row.templateId === templateId);
      return { id: existing?.id ?? randomUUID(), childId, classId, isNew: !existing };
    });
    const drafts = childAssessments.filter(({ isNew }) => isNew);
    if (drafts.length > 0) {
      await createDraftReports(
        transaction,
        user,
        drafts.map(({ id, childId }) => ({ id, childId, reportType: 'assessment' })),
      );
      await insertAssessments(
        database,
        drafts.map(({ id, classId }) => ({ ...content, id, classId })),
      );
    }
    return childAssessments.map(({ id }) => id);
  });
}

export async function startAssessment(
  dependencies: Dependencies,
  user: CurrentUser,
  { childId, ...selection }: NewAssessment,
): Promise<Assessment> {
  const child = await getChild(dependencies, user, childId);
  if (child.status === 'archived') throw new ApiError('CHILD_ARCHIVED', `childId=${childId} is archived`);
  const assessmentIds = await startMissingAssessments(dependencies, user, [child], selection);
  return getAssessment(dependencies, user, getSingleRow(assessmentIds));
}

export function saveComments(
  dependencies: Dependencies,
  user: CurrentUser,
  reportId: string,
  { clientId, ...comments }: CommentChanges,
): Promise<void> {
  return editDraftOnce(dependencies, user, { reportType: 'assessment', reportId, clientId }, ({ database }) =>
    updateAssessmentRow(database, reportId, comments),
  );
}

export function saveRatings(
  dependencies: Dependencies,
  user: CurrentUser,
  reportId: string,
  { clientId, ratings }: RatingChanges,
): Promise<void> {
  return editDraftOnce(dependencies, user, { reportType: 'assessment', reportId, clientId }, async ({ database }) => {
    const { id: assessmentId, schoolId, skillIds } = await selectAssessmentRow(database, reportId);
    const storedRows = new Map((await selectSkillRatings(database, assessmentId)).map((row) => [row.skillId, row]));
    const changedRows = new Map<string, SkillRatingRow>();
    for (const change of ratings) {
      if (!skillIds.includes(change.skillId)) throw new NotFoundError('skillId', change.skillId);
      const previousRow = changedRows.get(change.skillId) ?? storedRows.get(change.skillId);
      changedRows.set(change.skillId, { schoolId, assessmentId, rating: null, note: null, ...previousRow, ...change });
    }
    await upsertSkillRatings(database, [...changedRows.values()]);
  });
}
