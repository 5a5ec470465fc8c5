import { expect, it } from 'vitest';

import { buildBundledId } from '../../../src/modules/skills/data-files.ts';
import { formatError, listItems, readBody } from '../../support/api-client.ts';
import {
  FIRST_SKILL_ID,
  listAssessedSkills,
  MATHEMATICS_TEMPLATE_ID,
  SECOND_SKILL_ID,
  startAssessment,
} from '../../support/assessments.ts';
import { buildTemplate, createTemplate } from '../../support/learning.ts';
import { createChild, createClass, createTestSchool, registerPrincipal } from '../../support/school.ts';

it('lists a school’s own templates first, by name, and no other school’s', async () => {
  const school = await createTestSchool();
  await createTemplate(school, { name: 'Zebra' });
  await createTemplate(school, { name: 'aloe' });
  await createTemplate(await createTestSchool(), { name: 'Other' });

  const templates = await listItems(school.teacher, '/templates');

  expect(templates.slice(0, 3).map(({ name }) => name)).toEqual(['aloe', 'Zebra', 'ELDA 0–18 months']);
});

it('keeps the skills when only the name changes', async () => {
  const school = await createTestSchool();
  const { id, skillIds } = await createTemplate(school);

  const template = await readBody(school.teacher.patch(`/templates/${id}`, { name: 'Counting' }));

  expect(template).toMatchObject({ id, name: 'Counting', skillIds });
});

it.each(['patch', 'delete'])('keeps the ordered skills of an assessment after a %s of its template', async (method) => {
  const school = await createTestSchool();
  const { id: templateId } = await createTemplate(school, { skillIds: [SECOND_SKILL_ID, FIRST_SKILL_ID] });
  const assessmentId = await startAssessment(school, { templateId });

  await readBody(school.teacher[method](`/templates/${templateId}`, { skillIds: [FIRST_SKILL_ID] }));

  expect(await listAssessedSkills(school.teacher, assessmentId)).toMatchObject([
    { id: SECOND_SKILL_ID },
    { id: FIRST_SKILL_ID },
  ]);
});

it.each(['patch', 'delete'])('refuses a %s of a built-in template', async (method) => {
  const principal = await registerPrincipal();

  const response = await principal[method](`/templates/${MATHEMATICS_TEMPLATE_ID}`, { name: 'Mine' });

  expect(formatError(response)).toBe('409 TEMPLATE_READ_ONLY');
});

it.each([
  ['no skills', { skillIds: [] }, '400 VALIDATION_FAILED'],
  ['a repeated skill', { skillIds: [FIRST_SKILL_ID, FIRST_SKILL_ID] }, '400 VALIDATION_FAILED'],
  ['an unknown skill', { skillIds: [buildBundledId(99_999)] }, '404 NOT_FOUND'],
  ['a name that is in use', { name: 'grade r mathematics' }, '409 TEMPLATE_NAME_IN_USE'],
])('refuses a template with %s', async (_name, overrides, expectedError) => {
  const principal = await registerPrincipal();

  expect(formatError(await principal.post('/templates', buildTemplate(overrides)))).toBe(expectedError);
});

it.each([
  ['0-18m', '2025-09-03', '3-4y'],
  ['18-36m', '2025-09-02', '3-4y'],
  ['3-4y', '2024-03-02', '18-36m'],
  ['4-5y', '2023-03-02', '3-4y'],
  ['5-6y', '2020-01-01', '4-5y'],
  ['grade_r', '2022-06-01', 'grade_r'],
])('suggests %s for dateOfBirth=%s in a class of %s', async (suggestedAgeBand, dateOfBirth, ageBand) => {
  const principal = await registerPrincipal();
  const classId = await createClass(principal, { ageBand });
  await createChild(principal, classId, { dateOfBirth });

  const { children } = await readBody(principal.get(`/classes/${classId}/assessments`));

  expect(children).toMatchObject([{ suggestedAgeBand }]);
});
