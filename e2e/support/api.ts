import { randomUUID } from 'node:crypto';

import { API_URL } from './addresses';

export const PASSWORD = 'correct horse';

/** Each method resolves to the response body, and throws if the request fails. */
function createApiClient(token?) {
  const createSender = (method) => async (path, body?) => {
    const headers = { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) };
    const response = await fetch(API_URL + path, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} failed with status=${response.status}: ${text}`);
    return text && JSON.parse(text);
  };
  return {
    token,
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
    delete: createSender('DELETE'),
  };
}

export const anonymous = createApiClient();

async function createUserClient(path, body) {
  const client = createApiClient((await anonymous.post(path, body)).token);
  return { ...client, ...(await client.get('/me')) };
}

export function createEmailAddress() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function signInToDemoSchool(role) {
  return createUserClient('/auth/login', { email: `${role}@example.com`, password: 'dassie-demo' });
}

export function registerPrincipal(overrides = {}) {
  return createUserClient('/auth/register', {
    schoolName: 'Aloe Preschool',
    name: 'Anele Dlamini',
    email: createEmailAddress(),
    password: PASSWORD,
    language: 'en',
    ...overrides,
  });
}

export function createInvite(principal, overrides = {}) {
  return principal.post('/invites', {
    role: 'teacher',
    name: 'Pieter Marais',
    email: createEmailAddress(),
    language: 'en',
    ...overrides,
  });
}

export async function createUser(principal, overrides = {}) {
  const { inviteToken } = await createInvite(principal, overrides);
  return createUserClient('/auth/accept-invite', { inviteToken, password: PASSWORD });
}

export async function createClass(principal, overrides = {}) {
  const { year } = (await principal.get('/school')).currentTerm;
  return (await principal.post('/classes', { name: 'Sunbirds', ageBand: 'grade_r', isBaby: false, year, ...overrides }))
    .id;
}

export async function createChild(principal, classId, overrides = {}) {
  return (
    await principal.post('/children', {
      classId,
      firstName: 'Carli',
      lastName: 'Botha',
      dateOfBirth: '2021-07-15',
      language: 'en',
      ...overrides,
    })
  ).id;
}

/** A school on trial with a principal, one Grade R class, its teacher, one child and that child's parent. */
export async function createTestSchool() {
  const principal = await registerPrincipal();
  const classId = await createClass(principal);
  const childId = await createChild(principal, classId);
  const teacher = await createUser(principal, { classId });
  const parent = await createUser(principal, { role: 'parent', name: 'Marli Botha', childIds: [childId] });
  return { principal, teacher, parent, classId, childId };
}

/** Returns the path of a Grade R Mathematics draft with its first skill rated. */
export async function createRatedAssessment({ teacher, childId }) {
  const template = (await teacher.get('/templates')).items.find(({ name }) => name === 'Grade R Mathematics');
  const { id, areas } = await teacher.post('/assessments', { childId, templateId: template.id, term: 1 });
  await teacher.post(`/assessments/${id}/ratings`, {
    clientId: randomUUID(),
    ratings: [{ skillId: areas[0].skills[0].id, rating: 'achieved' }],
  });
  return `/assessments/${id}`;
}

export async function getEmails(address) {
  await anonymous.post('/dev/jobs/run');
  return (await anonymous.get('/dev/emails')).items.filter((email) => email.to === address);
}
