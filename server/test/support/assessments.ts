import { randomUUID } from 'node:crypto';

import { buildBundledId } from '../../src/modules/skills/data-files.ts';
import { readBody } from './api-client.ts';
import { queryRows } from './server.ts';

export const MATHEMATICS_TEMPLATE_ID = buildBundledId(12);
export const FIRST_SKILL_ID = buildBundledId(22001);
export const SECOND_SKILL_ID = buildBundledId(22002);

export function saveRatings(staffMember, assessmentId, ratings, clientId = randomUUID()) {
  return staffMember.post(`/assessments/${assessmentId}/ratings`, { clientId, ratings });
}

export async function startAssessment({ teacher, childId }, overrides = {}) {
  return (
    await readBody(
      teacher.post('/assessments', { childId, templateId: MATHEMATICS_TEMPLATE_ID, term: 1, ...overrides }),
    )
  ).id;
}

export async function createRatedAssessment(school, overrides = {}) {
  const assessmentId = await startAssessment(school, overrides);
  await readBody(saveRatings(school.teacher, assessmentId, [{ skillId: FIRST_SKILL_ID, rating: 'achieved' }]));
  return assessmentId;
}

export async function createSubmittedAssessment(school, overrides = {}) {
  const assessmentId = await createRatedAssessment(school, overrides);
  await readBody(school.teacher.post(`/assessments/${assessmentId}/submit`));
  return assessmentId;
}

export async function createApprovedAssessment(school, overrides = {}) {
  const assessmentId = await createSubmittedAssessment(school, overrides);
  await readBody(school.principal.post(`/assessments/${assessmentId}/approve`));
  return assessmentId;
}

export async function listAssessedSkills(user, assessmentId) {
  return (await readBody(user.get(`/assessments/${assessmentId}`))).areas.flatMap((area) => area.skills);
}

/** A draft with all 98 Grade R skills rated. */
export async function createFullAssessment(school) {
  const [template] = await queryRows(
    `insert into templates (school_id, name_en, name_af, skill_ids)
     select school_id, 'Grade R', 'Graad R', array(select id from skills where framework = 'grade_r' order by id)
     from children where id = $1 returning id, skill_ids`,
    [school.childId],
  );
  const assessmentId = await startAssessment(school, { templateId: template.id });
  const ratings = template.skill_ids.map((skillId, index) => ({
    skillId,
    rating: ['achieved', 'emerging', 'not_yet'][index % 3],
  }));
  await readBody(saveRatings(school.teacher, assessmentId, ratings));
  return assessmentId;
}
