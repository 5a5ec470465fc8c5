import type { SkillRatingRow } from '../../db/tables/assessments.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import { getLocalizedField } from '../../i18n/translator.ts';
import type { Language } from '../../lib/enums.ts';
import { groupBy } from '../../lib/group-by.ts';
import { isStaff } from '../accounts/roles.ts';
import { getChild } from '../children/service.ts';
import { selectGuardianLanguages } from '../guardians/queries.ts';
import { createDraftReport, editDraftOnce } from '../reports/service.ts';
import { getOutputLanguage } from '../schools/language-policy.ts';
import { lockSchool } from '../schools/queries.ts';
import { getCurrentTerm } from '../schools/terms.ts';
import { getAreaName } from '../skills/areas.ts';
import { getTemplate } from '../templates/service.ts';
import {
  insertAssessment,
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

export async function getAssessment(
  dependencies: Dependencies,
  user: CurrentUser,
  assessmentId: string,
): Promise<Assessment> {
  const { database } = dependencies;
  const summary = await findAssessmentSummary(database, user, assessmentId);
  if (!summary) throw new NotFoundError('reportId', assessmentId);
  const { commentEn, commentAf } = await selectAssessmentRow(database, assessmentId);
  return {
    ...summary,
    commentEn,
    commentAf,
    outputLanguage: getOutputLanguage(user.school, summary.childLanguage),
    guardianLanguages: isStaff(user) ? await selectGuardianLanguages(database, summary.childId) : [user.language],
    areas: await getAssessedAreas(dependencies, assessmentId, user.language),
  };
}

/** A child has one assessment per template and term. If it exists, its latest version is returned. */
export async function startAssessment(
  dependencies: Dependencies,
  user: CurrentUser,
  newAssessment: NewAssessment,
): Promise<Assessment> {
  const { schoolId } = user;
  const {
    childId,
    templateId,
    term,
    year = getCurrentTerm(user.school, dependencies.clock.getTime()).year,
  } = newAssessment;
  const { classId, status } = await getChild(dependencies, user, childId);
  if (status === 'archived') throw new ApiError('CHILD_ARCHIVED', `childId=${childId} is archived`);
  const { nameEn, nameAf, skillIds } = await getTemplate(dependencies, user, templateId);

  const assessmentId = await runInTransaction(dependencies, async (transaction) => {
    const { database } = transaction;
    await lockSchool(database, schoolId);
    const termAssessments = await selectTermAssessments(database, schoolId, { year, term });
    const existing = termAssessments.find((row) => row.childId === childId && row.templateId === templateId);
    if (existing) return existing.id;

    const { id } = await createDraftReport(transaction, user, { reportType: 'assessment', childId });
    await insertAssessment(database, {
      id,
      schoolId,
      classId,
      year,
      term,
      templateId,
      templateNameEn: nameEn,
      templateNameAf: nameAf,
      skillIds,
    });
    return id;
  });
  return getAssessment(dependencies, user, assessmentId);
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
