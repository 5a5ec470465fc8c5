import { randomUUID } from 'node:crypto';

import { subHours } from 'date-fns';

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
import type { SeededSchool } from './school.ts';

interface AssessmentSeed extends SchoolTerm {
  principal: CurrentUser;
  teacher: CurrentUser;
  child: Child;
  templateId: string;
  status: ReportStatus;
}

/** The statuses of the first children of a class, by template. The other children's reports are not started. */
const STATUSES_BY_CHILD: ReportStatus[][] = [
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

/** Deterministic, so every seeded database shows the same ratings. */
function chooseRating(seed: string): Rating {
  const value = parseInt(computeSha256(seed).slice(0, 4), 16) % 10;
  if (value < 6) return 'achieved';
  return value < 9 ? 'emerging' : 'not_yet';
}

/** Takes one assessment through the real workflow as far as `status`, and returns its id. */
export async function seedAssessment(
  dependencies: Dependencies,
  { principal, teacher, child, status, ...newAssessment }: AssessmentSeed,
): Promise<string> {
  const { id, areas } = await startAssessment(dependencies, teacher, { ...newAssessment, childId: child.id });
  const skills = areas.flatMap((area) => area.skills);
  const ratedSkills = status === 'draft' ? skills.slice(0, Math.ceil(skills.length * 0.6)) : skills;
  const ratings = ratedSkills.map((skill) => ({ skillId: skill.id, rating: chooseRating(child.firstName + skill.id) }));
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

export async function seedAssessments(
  dependencies: DevDependencies,
  { principal, classes }: SeededSchool,
  now: Date,
): Promise<void> {
  const templates = (await listTemplates(dependencies, principal)).items;
  const schoolTerm = getCurrentTerm(principal.school, now);
  for (const { teachers, children } of classes) {
    const [teacher = principal] = teachers;
    for (const [childIndex, child] of children.entries()) {
      const suggestedTemplates = templates.filter((template) => template.ageBand === child.ageBand);
      for (const [templateIndex, { id: templateId }] of suggestedTemplates.entries()) {
        const status = STATUSES_BY_CHILD[childIndex]?.[templateIndex];
        if (!status) continue;
        dependencies.clock.setTime(subHours(now, (STATUSES_BY_CHILD.length - childIndex) * 7 - templateIndex));
        await seedAssessment(dependencies, { ...schoolTerm, principal, teacher, child, templateId, status });
      }
    }
  }
}
