import { randomUUID } from 'node:crypto';

import { anonymous, createApiClient, listItems, readBody } from './api-client.ts';
import { getEmails } from './server.ts';

export const PASSWORD = 'correct horse';

export function createEmailAddress() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** Returns an API client that also has the fields of the user's account. */
async function createUserClient(tokenRequest) {
  const client = createApiClient((await readBody(tokenRequest)).token);
  return { ...client, ...(await readBody(client.get('/me'))) };
}

export function buildRegistration(overrides = {}) {
  return {
    schoolName: 'Sunflower',
    name: 'Anele Dlamini',
    email: createEmailAddress(),
    password: PASSWORD,
    language: 'en',
    ...overrides,
  };
}

export function registerPrincipal(overrides = {}) {
  return createUserClient(anonymous.post('/auth/register', buildRegistration(overrides)));
}

export function buildInvite(overrides = {}) {
  return { role: 'teacher', name: 'Pieter Marais', email: createEmailAddress(), language: 'en', ...overrides };
}

export function createInvite(principal, overrides = {}) {
  return readBody(principal.post('/invites', buildInvite(overrides)));
}

export async function createUser(principal, overrides = {}) {
  const { inviteToken } = await createInvite(principal, overrides);
  return createUserClient(anonymous.post('/auth/accept-invite', { inviteToken, password: PASSWORD }));
}

export function createParent(principal, childIds, overrides = {}) {
  return createUser(principal, { role: 'parent', name: 'Marli Botha', childIds, ...overrides });
}

export function buildClass(overrides = {}) {
  return { name: `Class ${randomUUID().slice(0, 8)}`, ageBand: 'grade_r', isBaby: false, year: 2027, ...overrides };
}

export async function createClass(principal, overrides = {}) {
  return (await readBody(principal.post('/classes', buildClass(overrides)))).id;
}

export function buildChild(classId, overrides = {}) {
  return { classId, firstName: 'Carli', lastName: 'Botha', dateOfBirth: '2021-07-15', language: 'en', ...overrides };
}

export async function createChild(staffMember, classId, overrides = {}) {
  return (await readBody(staffMember.post('/children', buildChild(classId, overrides)))).id;
}

export function createChildren(staffMember, classId, childCount) {
  return Promise.all(
    Array.from({ length: childCount }, (_child, index) =>
      createChild(staffMember, classId, { firstName: `Child ${index}` }),
    ),
  );
}

/** A school on trial with a principal, one Grade R class, its teacher, one child and that child's parent. */
export async function createTestSchool() {
  const principal = await registerPrincipal();
  const classId = await createClass(principal, { name: 'Sunbirds' });
  const childId = await createChild(principal, classId);
  const [teacher, parent] = await Promise.all([createUser(principal, { classId }), createParent(principal, [childId])]);
  return { principal, teacher, parent, classId, childId };
}

export async function requestResetToken(email) {
  await readBody(anonymous.post('/auth/forgot-password', { email }));
  return (await getEmails(email)).at(-1).text.match(/token=(\w+)/)[1];
}

export async function listNotificationTypes(user) {
  return (await listItems(user, '/notifications')).map((notification) => notification.notificationType);
}

/** Returns a client with a token issued at the clock's time, for a test that moves the clock past a token's expiry. */
export async function renewClient(user) {
  const { token } = await readBody(anonymous.post('/auth/login', { email: user.email, password: PASSWORD }));
  return { ...user, ...createApiClient(token) };
}
