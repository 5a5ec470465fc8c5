import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import type { AgeBand, ReportStatus } from '../../lib/enums.ts';
import { groupBy } from '../../lib/group-by.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { listChildren } from '../children/service.ts';
import type { ClassSummary } from '../classes/schemas.ts';
import { getOpenClass, listClasses } from '../classes/service.ts';
import { getCurrentTerm, type SchoolTerm } from '../schools/terms.ts';
import type { TemplateSummary } from '../templates/schemas.ts';
import { listTemplates } from '../templates/service.ts';
import { getSuggestedAgeBand } from '../templates/suggestion.ts';
import { selectActiveChildClasses, selectTermAssessments } from './queries.ts';
import type { ClassAssessments, ReportCounts, TermProgress } from './schemas.ts';
import { selectClassAssessments } from './summary-queries.ts';

/** A child is expected to get one report per built-in template of their age band, and at least one. */
function countChildReports(
  ageBand: AgeBand,
  templates: TemplateSummary[],
  assessments: { status: ReportStatus }[] = [],
): ReportCounts {
  const countWithStatus = (...statuses: ReportStatus[]): number =>
    assessments.filter(({ status }) => statuses.includes(status)).length;
  const suggestedCount = templates.filter((template) => template.ageBand === ageBand).length;
  return {
    expectedCount: Math.max(1, suggestedCount, assessments.length),
    draftCount: countWithStatus('draft', 'returned'),
    submittedCount: countWithStatus('submitted'),
    approvedCount: countWithStatus('approved'),
  };
}

/** After a rollover in December, a class's age band is next year's and says nothing about this term's reports. */
function listExpectedTemplates(
  templates: TemplateSummary[],
  classYear: number,
  { year }: SchoolTerm,
): TemplateSummary[] {
  return classYear > year ? [] : templates;
}

export function sumReportCounts(counts: ReportCounts[]): ReportCounts {
  const sumField = (field: keyof ReportCounts): number => counts.reduce((sum, count) => sum + count[field], 0);
  return {
    expectedCount: sumField('expectedCount'),
    draftCount: sumField('draftCount'),
    submittedCount: sumField('submittedCount'),
    approvedCount: sumField('approvedCount'),
  };
}

export async function getTermProgress(
  dependencies: Dependencies,
  user: CurrentUser,
  requestedTerm: Partial<SchoolTerm> = {},
): Promise<TermProgress> {
  const schoolTerm = { ...getCurrentTerm(user.school, dependencies.clock.getTime()), ...requestedTerm };
  const [classes, children, templates, assessments] = await Promise.all([
    listClasses(dependencies, user),
    selectActiveChildClasses(dependencies.database, user.schoolId),
    listTemplates(dependencies, user),
    selectTermAssessments(dependencies.database, user.schoolId, schoolTerm),
  ]);
  const assessmentsByChild = groupBy(assessments, (assessment) => assessment.childId);
  function countClassReports({ id, year, ageBand }: ClassSummary): ReportCounts {
    const expectedTemplates = listExpectedTemplates(templates.items, year, schoolTerm);
    return sumReportCounts(
      children
        .filter((child) => child.classId === id)
        .map(({ childId }) => countChildReports(ageBand, expectedTemplates, assessmentsByChild.get(childId))),
    );
  }
  return {
    ...schoolTerm,
    classes: classes.items.map((schoolClass) => ({ ...schoolClass, reportCounts: countClassReports(schoolClass) })),
  };
}

export async function getClassAssessments(
  dependencies: Dependencies,
  user: CurrentUser,
  classId: string,
  requestedTerm: Partial<SchoolTerm>,
): Promise<ClassAssessments> {
  const schoolTerm = { ...getCurrentTerm(user.school, dependencies.clock.getTime()), ...requestedTerm };
  const [schoolClass, children, templates, classAssessments] = await Promise.all([
    getOpenClass(dependencies, user, classId),
    listChildren(dependencies, user, { classId }),
    listTemplates(dependencies, user),
    selectClassAssessments(dependencies.database, user, classId, schoolTerm),
  ]);
  const assessmentsByChild = groupBy(classAssessments, (assessment) => assessment.childId);
  const expectedTemplates = listExpectedTemplates(templates.items, schoolClass.year, schoolTerm);
  const today = getSchoolDate(dependencies.clock.getTime());
  return {
    ...schoolTerm,
    schoolClass,
    children: children.items.map((child) => {
      const assessments = assessmentsByChild.get(child.id) ?? [];
      return {
        ...child,
        assessments,
        suggestedAgeBand: getSuggestedAgeBand(child, today),
        reportCounts: countChildReports(child.ageBand, expectedTemplates, assessments),
      };
    }),
  };
}
