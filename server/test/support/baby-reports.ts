import { randomUUID } from 'node:crypto';

import { readBody } from './api-client.ts';
import { uploadPhoto } from './photos.ts';
import { createTestSchool } from './school.ts';

export async function enableBabyReports({ principal, classId }) {
  await readBody(principal.patch('/school', { babyAddon: true }));
  await readBody(principal.patch(`/classes/${classId}`, { isBaby: true }));
}

export async function createBabySchool() {
  const school = await createTestSchool();
  await enableBabyReports(school);
  return school;
}

export function buildEntryWrite(childId, date = '2027-03-02') {
  return { clientId: randomUUID(), childId, date };
}

export function buildEntry(childId, overrides = {}) {
  return { ...buildEntryWrite(childId), type: 'nappy', time: '07:30', value: { condition: 'wet' }, ...overrides };
}

export function addEntry({ teacher, childId }, overrides = {}) {
  return teacher.post('/baby-reports/entries', buildEntry(childId, overrides));
}

export async function createBabyDraft(school, overrides = {}) {
  return (await readBody(addEntry(school, overrides))).reportId;
}

export async function createSubmittedBabyReport(school, overrides = {}) {
  const reportId = await createBabyDraft(school, overrides);
  await readBody(school.teacher.post(`/baby-reports/${reportId}/submit`));
  return reportId;
}

export async function createApprovedBabyReport(school, overrides = {}) {
  const reportId = await createSubmittedBabyReport(school, overrides);
  await readBody(school.principal.post(`/baby-reports/${reportId}/approve`));
  return reportId;
}

export async function buildPhotoEntry({ teacher, childId }) {
  return { type: 'photo', value: { mediaId: (await uploadPhoto(teacher, childId, 'baby_photo')).id } };
}
