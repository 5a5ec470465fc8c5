import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { getLocalizedField } from '../../i18n/translator.ts';
import { groupBy } from '../../lib/group-by.ts';
import { listChildren } from '../children/service.ts';
import { getOpenClass } from '../classes/service.ts';
import { getAllowedActions } from '../reports/state-machine.ts';
import { getCurrentTerm } from '../schools/terms.ts';
import { getAreaName } from '../skills/areas.ts';
import { getSkills } from '../skills/service.ts';
import { getTemplate } from '../templates/service.ts';
import { type RatedReport, selectRatedReports } from './queries.ts';
import type { ChildRatings, ClassRatings, ClassRatingSelection } from './schemas.ts';
import { startMissingAssessments } from './service.ts';

function alignRatings(user: CurrentUser, report: RatedReport, skillIds: string[]): ChildRatings['assessment'] {
  return {
    id: report.id,
    status: report.status,
    isEditable: getAllowedActions(report, user.role).includes('edit'),
    ratings: skillIds.map((skillId) => report.ratingsBySkill?.[skillId] ?? null),
    missingSkillIds: skillIds.filter((skillId) => !report.skillIds.includes(skillId)),
  };
}

/** Returns every active child's ratings of one template's skills, so that a class can be rated skill by skill. */
export async function getClassRatings(
  dependencies: Dependencies,
  user: CurrentUser,
  classId: string,
  { templateId, ...requestedTerm }: ClassRatingSelection,
): Promise<ClassRatings> {
  const schoolTerm = { ...getCurrentTerm(user.school, dependencies.clock.getTime()), ...requestedTerm };
  const [schoolClass, template, children, reports] = await Promise.all([
    getOpenClass(dependencies, user, classId),
    getTemplate(dependencies, user, templateId),
    listChildren(dependencies, user, { classId }),
    selectRatedReports(dependencies.database, user.schoolId, { classId, templateId, ...schoolTerm }),
  ]);
  const skillsByArea = groupBy(await getSkills(dependencies, template.skillIds), (skill) => skill.area);
  const skills = [...skillsByArea.values()].flat();
  const skillIds = skills.map((skill) => skill.id);
  return {
    ...schoolTerm,
    className: schoolClass.name,
    templateName: template.name,
    skills: skills.map((skill) => ({
      id: skill.id,
      text: getLocalizedField(skill, 'text', user.language),
      areaName: getAreaName(skill.area, user.language),
    })),
    children: children.items.map((child) => {
      const report = reports.find((candidate) => candidate.childId === child.id);
      return { ...child, assessment: report ? alignRatings(user, report, skillIds) : null };
    }),
  };
}

export async function startClassAssessments(
  dependencies: Dependencies,
  user: CurrentUser,
  classId: string,
  selection: ClassRatingSelection,
): Promise<void> {
  await getOpenClass(dependencies, user, classId);
  const children = await listChildren(dependencies, user, { classId });
  await startMissingAssessments(dependencies, user, children.items, selection);
}
