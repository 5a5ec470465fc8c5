import { describe, expect, it } from 'vitest';

import { buildBundledId } from '../../../src/modules/skills/data-files.ts';
import { formatError, listItems, readBody } from '../../support/api-client.ts';
import { createApprovedAssessment, createSubmittedAssessment, FIRST_SKILL_ID } from '../../support/assessments.ts';
import { readPdfText } from '../../support/files.ts';
import { buildRedFlag, createRedFlag } from '../../support/learning.ts';
import { createTestSchool, createUser } from '../../support/school.ts';

async function createSchoolWithEachStatus() {
  const school = await createTestSchool();
  for (const status of ['open', 'monitoring', 'resolved']) await createRedFlag(school, { status });
  return school;
}

it.each([
  ['unresolved', ['monitoring', 'open']],
  ['resolved', ['resolved']],
])('lists status=%s, newest first', async (status, expectedStatuses) => {
  const { teacher } = await createSchoolWithEachStatus();

  const redFlags = await listItems(teacher, `/red-flags?status=${status}`);

  expect(redFlags.map((redFlag) => redFlag.status)).toEqual(expectedStatuses);
});

it('counts unresolved flags on Home', async () => {
  const { teacher } = await createSchoolWithEachStatus();

  expect((await readBody(teacher.get('/home/staff'))).redFlagCount).toBe(2);
});

it('lists the flags of an archived child only for that child', async () => {
  const { teacher, childId } = await createSchoolWithEachStatus();

  await teacher.patch(`/children/${childId}`, { status: 'archived' });

  expect(await listItems(teacher, '/red-flags')).toEqual([]);
  expect(await listItems(teacher, `/red-flags?childId=${childId}`)).toHaveLength(3);
});

it('allows one unresolved flag per child and skill, also concurrently', async () => {
  const { teacher, childId } = await createTestSchool();
  const body = buildRedFlag(childId, { skillId: FIRST_SKILL_ID });

  const responses = await Promise.all([1, 2].map(() => teacher.post('/red-flags', body)));

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

it('does not reopen a flag whose skill was flagged again', async () => {
  const school = await createTestSchool();
  const { id } = await createRedFlag(school, { skillId: FIRST_SKILL_ID, status: 'resolved' });
  await createRedFlag(school, { skillId: FIRST_SKILL_ID });

  expect(formatError(await school.teacher.patch(`/red-flags/${id}`, { status: 'open' }))).toBe('409 RED_FLAG_EXISTS');
});

it('refuses an unknown skill', async () => {
  const { teacher, childId } = await createTestSchool();

  const response = await teacher.post('/red-flags', buildRedFlag(childId, { skillId: buildBundledId(99_999) }));

  expect(formatError(response)).toBe('404 NOT_FOUND');
});

it('refuses deletion by another teacher', async () => {
  const school = await createTestSchool();
  const { id } = await createRedFlag(school);
  const otherTeacher = await createUser(school.principal);

  expect(formatError(await otherTeacher.delete(`/red-flags/${id}`))).toBe('403 FORBIDDEN');
});

describe('an approved report', () => {
  async function readParentPdf(redFlag) {
    const school = await createTestSchool();
    await createRedFlag(school, { parentSuggestionEn: 'Count spoons together.', ...redFlag });
    return readPdfText(school.parent, `/assessments/${await createApprovedAssessment(school)}/pdf`);
  }

  it.each([FIRST_SKILL_ID, null])('prints the suggestion and not the description of skillId=%s', async (skillId) => {
    const text = await readParentPdf({ skillId, description: 'Skips objects' });

    expect(text).toContain('Count spoons together.');
    expect(text).not.toContain('Skips objects');
  });

  it.each([
    ['a resolved flag', { status: 'resolved' }],
    ['a flag on a skill of another template', { skillId: buildBundledId(21_001) }],
    ['a flag without a suggestion', { parentSuggestionEn: '' }],
  ])('leaves out %s', async (_name, redFlag) => {
    expect(await readParentPdf(redFlag)).not.toContain('Ideas to try at home');
  });

  it('names the language of a suggestion that has no translation', async () => {
    const text = await readParentPdf({ parentSuggestionEn: '', parentSuggestionAf: 'Tel saam lepels.' });

    expect(text).toContain('(in Afrikaans) Tel saam lepels.');
  });

  it('prints the suggestion as it was at submission', async () => {
    const school = await createTestSchool();
    const { id } = await createRedFlag(school, { parentSuggestionEn: 'Reviewed text.' });
    const path = `/assessments/${await createSubmittedAssessment(school)}`;
    await readBody(school.teacher.patch(`/red-flags/${id}`, { parentSuggestionEn: 'Later text.' }));

    await school.principal.post(`${path}/approve`);

    expect(await readPdfText(school.parent, `${path}/pdf`)).toContain('Reviewed text.');
  });
});
