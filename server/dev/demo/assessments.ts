import { randomUUID } from 'node:crypto';

import { subHours, subMonths } from 'date-fns';

import type { Dependencies } from '../../src/dependencies.ts';
import type { CurrentUser } from '../../src/http/authentication.ts';
import type { Rating, ReportStatus } from '../../src/lib/enums.ts';
import { computeSha256 } from '../../src/lib/hash.ts';
import { assessmentReportDefinition } from '../../src/modules/assessments/report-definition.ts';
import { saveComments, saveRatings, startAssessment } from '../../src/modules/assessments/service.ts';
import type { Child } from '../../src/modules/children/queries.ts';
import { markNotificationsRead } from '../../src/modules/notifications/service.ts';
import { approveReport, returnReport, submitReport } from '../../src/modules/reports/workflow.ts';
import { getCurrentTerm, type SchoolTerm } from '../../src/modules/schools/terms.ts';
import { listTemplates } from '../../src/modules/templates/service.ts';
import type { DevDependencies } from '../dependencies.ts';
import { DEMO_FAMILY } from './people.ts';
import type { SeededSchool } from './school.ts';

interface AssessmentSeed extends SchoolTerm {
  principal: CurrentUser;
  teacher: CurrentUser;
  child: Child;
  templateId: string;
  status: ReportStatus;
  isPastTerm?: boolean;
}

/** The statuses of the first children of a class, by template. The other children's reports are not started. */
const GRADE_R_STATUSES: ReportStatus[][] = [
  ['approved', 'approved', 'approved'],
  ['approved', 'submitted', 'draft'],
  ['draft'],
  ['approved', 'returned'],
  ['approved', 'approved', 'submitted'],
  ['submitted', 'draft'],
  ['approved', 'approved', 'approved'],
  ['approved', 'approved'],
  ['approved', 'submitted'],
];
const ELDA_STATUSES: ReportStatus[][] = [['approved'], ['submitted'], ['draft']];

/** Deterministic, so every seeded database shows the same ratings. A past term has lower ones. */
function chooseRating(seed: string, isPastTerm: boolean): Rating {
  const value = (parseInt(computeSha256(seed).slice(0, 4), 16) % 10) + (isPastTerm ? 2 : 0);
  if (value < 6) return 'achieved';
  return value < 9 ? 'emerging' : 'not_yet';
}

/** Takes one assessment through the real workflow as far as `status`, and returns its id. */
export async function seedAssessment(
  dependencies: Dependencies,
  { principal, teacher, child, status, isPastTerm = false, ...newAssessment }: AssessmentSeed,
): Promise<string> {
  const { id, areas } = await startAssessment(dependencies, teacher, { ...newAssessment, childId: child.id });
  const skills = areas.flatMap((area) => area.skills);
  const ratedSkills = status === 'draft' ? skills.slice(0, Math.ceil(skills.length * 0.6)) : skills;
  const ratings = ratedSkills.map((skill) => ({
    skillId: skill.id,
    rating: chooseRating(child.firstName + skill.id, isPastTerm),
  }));
  await saveRatings(dependencies, teacher, id, { clientId: randomUUID(), ratings });
  if (status === 'draft') return id;

  await saveComments(dependencies, teacher, id, {
    commentEn: `${child.firstName} joins in eagerly and keeps trying when something is new. Reading together at home and talking about the day will build on this term’s progress.`,
    commentAf: `${child.firstName} neem gretig deel en hou aan probeer wanneer iets nuut is. Lees gerus tuis saam en gesels oor die dag om op hierdie kwartaal se vordering voort te bou.`,
  });
  await submitReport(dependencies, teacher, assessmentReportDefinition, id, {});
  if (status === 'submitted') return id;

  await markNotificationsRead(dependencies, principal, { refId: id });
  if (status === 'returned') {
    await returnReport(
      dependencies,
      principal,
      assessmentReportDefinition,
      id,
      'Please add one idea for counting at home.',
    );
  } else {
    await approveReport(dependencies, principal, assessmentReportDefinition, id);
  }
  return id;
}

/** Seeds, at the clock's time, one assessment per status from the templates of the child's class. */
async function seedChildAssessments(
  dependencies: Dependencies,
  people: Pick<AssessmentSeed, 'principal' | 'teacher' | 'child'>,
  schoolTerm: Pick<AssessmentSeed, 'year' | 'term' | 'isPastTerm'>,
  statuses: ReportStatus[],
): Promise<void> {
  const { items } = await listTemplates(dependencies, people.principal);
  const templates = items.filter((template) => template.ageBand === people.child.ageBand);
  for (const [index, { id: templateId }] of templates.entries()) {
    const status = statuses[index];
    if (status) await seedAssessment(dependencies, { ...people, ...schoolTerm, templateId, status });
  }
}

/** The demo parent's children and each class's first draft also get approved reports for the previous term. */
export async function seedAssessments(
  dependencies: DevDependencies,
  { principal, classes, families }: SeededSchool,
  now: Date,
): Promise<void> {
  const seeds = classes.flatMap(({ teachers: [teacher = principal], children }) =>
    children.flatMap((child, index) => {
      const statuses = (child.ageBand === 'grade_r' ? GRADE_R_STATUSES : ELDA_STATUSES)[index];
      return statuses ? [{ people: { principal, teacher, child }, statuses }] : [];
    }),
  );

  const previousTermTime = subMonths(now, 3);
  const previousTerm = { ...getCurrentTerm(principal.school, previousTermTime), isPastTerm: true };
  dependencies.clock.setTime(previousTermTime);
  for (const { people, statuses } of seeds) {
    if (people.child.lastName !== DEMO_FAMILY.lastName && statuses[0] !== 'draft') continue;
    const approvedStatuses = statuses.map((): ReportStatus => 'approved');
    await seedChildAssessments(dependencies, people, previousTerm, approvedStatuses);
  }
  for (const { guardian } of families) await markNotificationsRead(dependencies, guardian, {});

  for (const [index, { people, statuses }] of seeds.entries()) {
    dependencies.clock.setTime(subHours(now, (seeds.length - index) * 4));
    await seedChildAssessments(dependencies, people, getCurrentTerm(principal.school, now), statuses);
  }
}
