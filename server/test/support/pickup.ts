import { listItems, readBody } from './api-client.ts';

export const ID_NUMBER = '2203155123084';
export const CUSTODY_NOTE = 'Court order: release only to the mother.';

export function buildPerson(overrides = {}) {
  return { name: 'Nomsa Zulu', relation: 'grandparent', phone: '082 123 4567', ...overrides };
}

export function sendPerson(user, childId, overrides = {}) {
  return user.post(`/children/${childId}/pickup-people`, buildPerson(overrides));
}

/** Adds a person as the test school's parent. */
export function addPerson({ parent, childId }, overrides = {}) {
  return readBody(sendPerson(parent, childId, overrides));
}

export function listPeople(user, childId) {
  return listItems(user, `/children/${childId}/pickup-people`);
}

export function setActive(user, person, isActive) {
  return user.patch(`/pickup-people/${person.id}`, { isActive });
}

export async function getOwnPerson({ parent, childId }) {
  const { children } = await readBody(parent.get('/home/family'));
  return children.find((child) => child.id === childId).ownPickupPerson;
}

export function scanCode({ teacher }, { qrToken }) {
  return readBody(teacher.post('/pickups/scan', { qrToken }));
}

/** Adds a person, scans their code and returns the logged pickup. */
export async function collectChild(school, overrides = {}) {
  return (await scanCode(school, await addPerson(school, overrides))).pickup;
}

export async function listOutcomes({ teacher }) {
  return (await listItems(teacher, '/pickups')).map((entry) => entry.outcome);
}

export function setCustodyNote({ principal, childId }, text = CUSTODY_NOTE) {
  return readBody(principal.put(`/children/${childId}/custody-note`, { text }));
}

export function buildContact(overrides = {}) {
  return { name: 'Hester Botha', relation: 'grandparent', phone: '083 765 4321', ...overrides };
}

export function addContact(user, childId, overrides = {}) {
  return readBody(user.post(`/children/${childId}/emergency-contacts`, buildContact(overrides)));
}
