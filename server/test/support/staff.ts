import { createApiClient, readBody } from './api-client.ts';
import { TODAY } from './attendance.ts';
import { createTestSchool } from './school.ts';
import { clock } from './server.ts';

export const PRINCIPAL_PIN = '9081';
export const TEACHER_PIN = '0427';
export const WRONG_PIN = '5555';
export const EARLY_SHIFT = { startTime: '07:00', endTime: '15:00' };

/** `time` is South African, as `HH:mm` or `HH:mm:ss`. */
export function setSchoolTime(time, date = TODAY) {
  clock.setTime(`${date}T${time}+02:00`);
}

/** Sets the principal's PIN, and returns an API client with a new kiosk's token. */
export async function startKiosk(principal) {
  await readBody(principal.put(`/staff/${principal.id}/pin`, { pin: PRINCIPAL_PIN }));
  return createApiClient((await readBody(principal.post('/kiosks', { name: 'Front door' }))).token);
}

/** Adds a kiosk to `school`, and gives its teacher a PIN. */
export async function addKiosk(school) {
  await readBody(school.principal.put(`/staff/${school.teacher.id}/pin`, { pin: TEACHER_PIN }));
  return { ...school, kiosk: await startKiosk(school.principal) };
}

export async function createProfessionalSchool() {
  const school = await createTestSchool();
  await readBody(school.principal.patch('/school', { plan: 'professional' }));
  return school;
}

export async function createKioskSchool() {
  return addKiosk(await createProfessionalSchool());
}

export function enterTeacherPin({ kiosk, teacher }, pin = TEACHER_PIN) {
  return kiosk.post('/kiosk/clock-events', { method: 'pin', userId: teacher.id, pin });
}

export function addClockEvent({ principal, teacher }, date, time) {
  return principal.post(`/staff/${teacher.id}/clock-events`, { date, time, reason: 'Power cut' });
}

export async function issueBadge({ principal, teacher }) {
  return (await readBody(principal.post(`/staff/${teacher.id}/badge`))).barcode;
}

export function getStaffProfile(user) {
  return readBody(user.get(`/staff/${user.id}/profile`));
}

export function createQualification({ principal, teacher }, expiryDate, holder = teacher) {
  return readBody(principal.post(`/staff/${holder.id}/qualifications`, { name: 'First aid', expiryDate }));
}

/** Three working days by default. */
export function buildLeave(overrides = {}) {
  return { type: 'annual', startDate: '2027-03-08', endDate: '2027-03-10', ...overrides };
}

export async function createLeave(user, overrides = {}) {
  return (await readBody(user.post('/leave', buildLeave(overrides)))).id;
}

export async function createApprovedLeave({ principal, teacher }, overrides = {}) {
  const leaveId = await createLeave(teacher, overrides);
  await readBody(principal.post(`/leave/${leaveId}/approve`));
  return leaveId;
}

export function setLeaveBalances({ principal, teacher }, balances) {
  return readBody(principal.patch(`/staff/${teacher.id}/leave-balances`, balances));
}

export function setShift({ principal, teacher }, date, shift = EARLY_SHIFT) {
  return principal.put(`/staff/${teacher.id}/shifts/${date}`, shift);
}
