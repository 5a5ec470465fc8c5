import { randomUUID } from 'node:crypto';

import { processAbsenceCutoffs } from '../../src/modules/attendance/jobs.ts';
import { listItems, readBody } from './api-client.ts';
import { createTestSchool } from './school.ts';
import { clock, dependencies } from './server.ts';

export const TODAY = '2027-03-02';

export function buildMark(childId, overrides = {}) {
  return {
    clientId: randomUUID(),
    childId,
    date: TODAY,
    status: 'present',
    markedAt: clock.getTime().toISOString(),
    ...overrides,
  };
}

export async function saveMarks(staffMember, marks) {
  return (await readBody(staffMember.post('/attendance/marks', { marks }))).results;
}

/** Marks the test school's child as its teacher, and returns the result of that mark. */
export async function markChild({ teacher, childId }, overrides = {}) {
  return (await saveMarks(teacher, [buildMark(childId, overrides)]))[0];
}

export function markDates({ teacher, childId }, statusesByDate) {
  return saveMarks(
    teacher,
    Object.entries(statusesByDate).map(([date, status]) => buildMark(childId, { date, status })),
  );
}

export function listRegisterItems({ teacher, classId }, date = TODAY) {
  return listItems(teacher, `/classes/${classId}/register?date=${date}`);
}

export async function getRegisterItem(school, date = TODAY) {
  return (await listRegisterItems(school, date)).find((item) => item.childId === school.childId);
}

/** A test school on Professional whose child has been enrolled since 2026. */
export async function createAttendanceSchool() {
  const school = await createTestSchool();
  await readBody(school.principal.patch('/school', { plan: 'professional' }));
  await readBody(school.principal.patch(`/children/${school.childId}`, { enrolmentDate: '2026-01-01' }));
  return school;
}

export function reportAbsence({ parent, childId }, overrides = {}) {
  return parent.post(`/children/${childId}/absence-reports`, { startDate: TODAY, reason: 'sick', ...overrides });
}

export function createClosure(principal, overrides = {}) {
  return principal.post('/school/closures', { type: 'closure', name: 'Burst pipe', startDate: TODAY, ...overrides });
}

/** Sets the clock to a South African `time` on `date`, and runs the auto-absent job. */
export function runAutoAbsentAt(time, date = TODAY) {
  clock.setTime(`${date}T${time}:00+02:00`);
  return processAbsenceCutoffs(dependencies);
}
