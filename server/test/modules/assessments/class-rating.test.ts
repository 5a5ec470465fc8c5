import { expect, it } from 'vitest';

import { listItems, readBody } from '../../support/api-client.ts';
import {
  createRatedAssessment,
  createSubmittedAssessment,
  FIRST_SKILL_ID,
  MATHEMATICS_TEMPLATE_ID,
  SECOND_SKILL_ID,
  startAssessment,
} from '../../support/assessments.ts';
import { createTemplate } from '../../support/learning.ts';
import { createChild, createChildren, createTestSchool } from '../../support/school.ts';

async function listChildRatings({ teacher, classId }, templateId = MATHEMATICS_TEMPLATE_ID) {
  return (await readBody(teacher.get(`/classes/${classId}/ratings?templateId=${templateId}`))).children;
}

it('starts one assessment for each child who has none, also concurrently', async () => {
  const school = await createTestSchool();
  const { teacher, classId } = school;
  await createRatedAssessment(school);
  await createChildren(teacher, classId, 2);
  const body = { templateId: MATHEMATICS_TEMPLATE_ID, term: 1 };

  await Promise.all([1, 2].map(() => readBody(teacher.post(`/classes/${classId}/assessments`, body))));

  expect((await listItems(teacher, '/assessments')).map(({ ratedCount }) => ratedCount)).toEqual([0, 0, 1]);
});

it('lists each child’s ratings in the order of the skills', async () => {
  const school = await createTestSchool();
  const { id: templateId } = await createTemplate(school, { skillIds: [SECOND_SKILL_ID, FIRST_SKILL_ID] });
  await createRatedAssessment(school, { templateId });
  await createChild(school.teacher, school.classId, { firstName: 'Zara' });

  expect(await listChildRatings(school, templateId)).toMatchObject([
    { firstName: 'Carli', assessment: { isEditable: true, ratings: [null, 'achieved'] } },
    { firstName: 'Zara', assessment: null },
  ]);
});

it('marks a submitted assessment as not editable', async () => {
  const school = await createTestSchool();
  await createSubmittedAssessment(school);

  expect(await listChildRatings(school)).toMatchObject([{ assessment: { isEditable: false } }]);
});

it('names the skills that were added after an assessment was started', async () => {
  const school = await createTestSchool();
  const { id: templateId } = await createTemplate(school, { skillIds: [FIRST_SKILL_ID] });
  await startAssessment(school, { templateId });

  await school.teacher.patch(`/templates/${templateId}`, { skillIds: [FIRST_SKILL_ID, SECOND_SKILL_ID] });

  expect(await listChildRatings(school, templateId)).toMatchObject([
    { assessment: { missingSkillIds: [SECOND_SKILL_ID] } },
  ]);
});
