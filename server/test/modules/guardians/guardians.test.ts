import { expect, it } from 'vitest';

import { anonymous, formatError, listItems } from '../../support/api-client.ts';
import { createApprovedAssessment, createSubmittedAssessment } from '../../support/assessments.ts';
import { createChild, createInvite, createParent, createTestSchool } from '../../support/school.ts';

it('ends access to a report on unlinking', async () => {
  const school = await createTestSchool();
  const assessmentId = await createApprovedAssessment(school);

  await school.principal.delete(`/children/${school.childId}/guardians/${school.parent.id}`);

  expect(formatError(await school.parent.get(`/assessments/${assessmentId}/pdf`))).toBe('404 NOT_FOUND');
});

it('audits the unlinking', async () => {
  const { principal, parent, childId } = await createTestSchool();

  await principal.delete(`/children/${childId}/guardians/${parent.id}`);

  const [entry] = await listItems(principal, '/audit-entries');
  expect(entry).toMatchObject({ action: 'guardian_unlinked', childId, subjectName: parent.name });
});

it('withdraws the invite of a guardian who has no child left', async () => {
  const { principal, childId } = await createTestSchool();
  const { userId, inviteToken } = await createInvite(principal, { role: 'parent', childIds: [childId] });

  await principal.delete(`/children/${childId}/guardians/${userId}`);

  expect(formatError(await anonymous.post('/auth/preview-invite', { inviteToken }))).toBe('400 LINK_INVALID');
});

it('shows a guardian nothing of a half-sibling', async () => {
  const { principal, parent, classId, childId } = await createTestSchool();
  await createParent(principal, [childId, await createChild(principal, classId)]);

  expect(await listItems(parent, '/children')).toMatchObject([{ id: childId }]);
});

it('limits the parent portal of a teacher to approved reports of their own child', async () => {
  const school = await createTestSchool();
  const { principal, teacher, classId, childId } = school;
  await createChild(principal, classId);
  await createInvite(principal, { role: 'parent', email: teacher.email, childIds: [childId] });
  const approvedId = await createApprovedAssessment(school);
  await createSubmittedAssessment(school, { term: 2 });

  const { children } = (await teacher.get('/home/family')).body;

  expect(children).toMatchObject([{ id: childId, latestAssessments: [{ id: approvedId }] }]);
});
