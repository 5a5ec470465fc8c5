import { randomUUID } from 'node:crypto';

import { createChild, createTestSchool } from './api';

/** A test school whose parent has Carli, who is enrolled, and Ruan, who has one attendance mark and has left. */
export async function createSchoolWithFormerChild() {
  const school = await createTestSchool();
  const { principal, parent, classId } = school;
  const formerChildId = await createChild(principal, classId, { firstName: 'Ruan', enrolmentDate: '2026-01-14' });
  await principal.post('/invites', {
    role: 'parent',
    name: parent.name,
    email: parent.email,
    language: 'en',
    childIds: [formerChildId],
  });
  const mark = { childId: formerChildId, date: '2026-02-03', status: 'present', markedAt: '2026-02-03T06:00:00Z' };
  await principal.post('/attendance/marks', { marks: [{ ...mark, clientId: randomUUID() }] });
  await principal.patch(`/children/${formerChildId}`, { status: 'archived' });
  return { ...school, formerChildId };
}
