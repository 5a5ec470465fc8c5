import { beforeEach, describe, expect, it } from 'vitest';

import { formatError, listItems, readBody } from '../../support/api-client.ts';
import { listRegisterItems } from '../../support/attendance.ts';
import { addPerson, getOwnPerson, listPeople, scanCode, sendPerson, setActive } from '../../support/pickup.ts';
import { createChild, createInvite, createParent, createTestSchool, createUser } from '../../support/school.ts';
import { queryRows } from '../../support/server.ts';

let school;
let ownPerson;

beforeEach(async () => {
  school = await createTestSchool();
  ownPerson = await getOwnPerson(school);
});

async function isAuthorised(person) {
  return (await scanCode(school, person)).isAuthorised;
}

function linkParent(childId) {
  return createInvite(school.principal, { role: 'parent', email: school.parent.email, childIds: [childId] });
}

function unlinkGuardian(userId) {
  return readBody(school.principal.delete(`/children/${school.childId}/guardians/${userId}`));
}

describe('own code', () => {
  it('shows the current name of the account', async () => {
    await readBody(school.parent.patch('/me', { name: 'Marli Venter' }));

    expect((await scanCode(school, ownPerson)).pickup.person).toMatchObject({
      name: 'Marli Venter',
      relation: 'guardian',
    });
  });

  it('cannot be given another name', async () => {
    expect(formatError(await school.parent.patch(`/pickup-people/${ownPerson.id}`, { name: 'Nomsa' }))).toBe(
      '403 FORBIDDEN',
    );
  });

  it('is not authorised while the account is deactivated', async () => {
    const guardian = await createUser(school.principal, { childIds: [school.childId] });
    const person = await getOwnPerson({ ...school, parent: guardian });

    await readBody(school.principal.patch(`/staff/${guardian.id}`, { status: 'deactivated' }));

    expect(await isAuthorised(person)).toBe(false);
  });
});

describe('unlinking', () => {
  it('deactivates the guardian and the people they added, and nobody else', async () => {
    const people = [ownPerson, await addPerson(school), await readBody(sendPerson(school.principal, school.childId))];

    await unlinkGuardian(school.parent.id);

    expect(await Promise.all(people.map(isAuthorised))).toEqual([false, false, true]);
  });

  it('issues a new code when the guardian is linked again', async () => {
    await unlinkGuardian(school.parent.id);

    await linkParent(school.childId);

    expect(await Promise.all([ownPerson, await getOwnPerson(school)].map(isAuthorised))).toEqual([false, true]);
  });

  it('keeps the log entry of an invited guardian whose account is then deleted', async () => {
    const { userId } = await createInvite(school.principal, {
      role: 'parent',
      name: 'Johan Botha',
      childIds: [school.childId],
    });
    const [invitee] = await listPeople(school.teacher, school.childId);
    await readBody(school.teacher.post('/pickups', { personId: invitee.id }));

    await unlinkGuardian(userId);

    expect(await listItems(school.teacher, '/pickups')).toMatchObject([{ personName: 'Johan Botha' }]);
  });
});

describe('withdrawing the right to collect', () => {
  let addedPerson;

  beforeEach(async () => {
    addedPerson = await addPerson(school);
    await readBody(setActive(school.principal, ownPerson, false));
  });

  it('deactivates the guardian and the people they added', async () => {
    expect(await Promise.all([ownPerson, addedPerson].map(isAuthorised))).toEqual([false, false]);
  });

  it('stops the guardian from adding a person', async () => {
    expect(formatError(await sendPerson(school.parent, school.childId))).toBe('403 FORBIDDEN');
  });

  it('stops the guardian from reactivating any code', async () => {
    const responses = await Promise.all(
      [ownPerson, addedPerson].map((person) => setActive(school.parent, person, true)),
    );

    expect(responses.map(formatError)).toEqual(['403 FORBIDDEN', '403 FORBIDDEN']);
  });

  it('outlasts a repeated invite', async () => {
    await linkParent(school.childId);

    expect((await getOwnPerson(school)).isActive).toBe(false);
  });

  it('is undone by a principal for the guardian alone', async () => {
    await readBody(setActive(school.principal, ownPerson, true));

    expect(await Promise.all([ownPerson, addedPerson].map(isAuthorised))).toEqual([true, false]);
  });

  it('is audited', async () => {
    expect(await queryRows('select action, actor_id from audit_entries where ref_id = $1', [ownPerson.id])).toEqual([
      { action: 'pickup_right_withdrawn', actor_id: school.principal.id },
    ]);
  });
});

it('leaves nobody active when people are added during a withdrawal', async () => {
  await Promise.all([
    sendPerson(school.parent, school.childId),
    readBody(setActive(school.principal, ownPerson, false)),
    sendPerson(school.parent, school.childId),
  ]);

  expect((await listPeople(school.principal, school.childId)).filter((person) => person.isActive)).toEqual([]);
});

describe('half-siblings: one guardian has both children, and the other has one', () => {
  let siblingId;
  let siblingInvite;
  let secondGuardian;

  beforeEach(async () => {
    siblingId = await createChild(school.principal, school.classId, { firstName: 'Yolandi' });
    siblingInvite = await linkParent(siblingId);
    secondGuardian = await createParent(school.principal, [school.childId], { name: 'Johan Botha' });
  });

  it('gives the guardian of both one account', () => {
    expect(siblingInvite).toMatchObject({ userId: school.parent.id, inviteToken: null });
  });

  it('puts the sibling in none of the other guardian’s lists', async () => {
    await scanCode(school, await addPerson({ ...school, childId: siblingId }));
    const paths = [
      '/home/family',
      '/children',
      '/emergency-profiles',
      '/notifications',
      `/children/${school.childId}/pickup-people`,
    ];

    const bodies = await Promise.all(paths.map((path) => readBody(secondGuardian.get(path))));

    expect(JSON.stringify(bodies)).not.toMatch(new RegExp(`Yolandi|Nomsa|${siblingId}`));
  });

  it('answers 404 to the other guardian for the sibling’s records', async () => {
    const { id } = await addPerson({ ...school, childId: siblingId });
    const paths = [
      `/children/${siblingId}/pickup-people`,
      `/children/${siblingId}/emergency-profile`,
      `/pickup-people/${id}`,
    ];

    const responses = await Promise.all(paths.map((path) => secondGuardian.get(path)));

    expect(responses.map((response) => response.status)).toEqual([404, 404, 404]);
  });

  it('releases only the child of the scanned code', async () => {
    await scanCode(school, ownPerson);

    expect(await listRegisterItems(school)).toMatchObject([
      { firstName: 'Carli', pickup: { personName: 'Marli Botha' } },
      { firstName: 'Yolandi', pickup: null },
    ]);
  });

  it('keeps the sibling’s code when the right to collect one child is withdrawn', async () => {
    await readBody(setActive(school.principal, ownPerson, false));

    expect(await isAuthorised(await getOwnPerson({ ...school, childId: siblingId }))).toBe(true);
  });
});
