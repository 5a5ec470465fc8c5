import { beforeEach, describe, expect, it } from 'vitest';

import { formatError, listItems, readBody } from '../../support/api-client.ts';
import { readPdfPages, readPdfText } from '../../support/files.ts';
import {
  addContact,
  addPerson,
  buildContact,
  CUSTODY_NOTE,
  ID_NUMBER,
  scanCode,
  setCustodyNote,
} from '../../support/pickup.ts';
import {
  createChildren,
  createInvite,
  createParent,
  createTestSchool,
  listNotificationTypes,
} from '../../support/school.ts';
import { getEmails, queryRows } from '../../support/server.ts';

let school;

beforeEach(async () => {
  school = await createTestSchool();
});

function getProfile(user) {
  return readBody(user.get(`/children/${school.childId}/emergency-profile`));
}

function updateDetails(user, changes, childId = school.childId) {
  return readBody(user.patch(`/children/${childId}/emergency-profile`, changes));
}

function linkAsGuardian({ email }) {
  return createInvite(school.principal, { role: 'parent', email, childIds: [school.childId] });
}

describe('details', () => {
  it('shows staff what a parent saved', async () => {
    await updateDetails(school.parent, { conditions: 'Asthma', doctorName: 'Dr Khan', doctorPhone: '021 555 0100' });

    expect(await getProfile(school.teacher)).toMatchObject({
      conditions: 'Asthma',
      doctorName: 'Dr Khan',
      doctorPhone: '+27215550100',
    });
  });

  it('returns the ID number and medical aid only with the audited child record', async () => {
    const identity = { idNumber: ID_NUMBER, medicalAid: 'Bonitas 123' };
    await updateDetails(school.parent, identity);

    const bodies = [await getProfile(school.teacher), await listItems(school.teacher, '/emergency-profiles')];

    expect(JSON.stringify(bodies)).not.toMatch(new RegExp(`${ID_NUMBER}|Bonitas`));
    expect(await readBody(school.teacher.get(`/children/${school.childId}`))).toMatchObject(identity);
  });

  it('lets a parent change no other field of the child', async () => {
    await updateDetails(school.parent, { conditions: 'Asthma', firstName: 'Changed' });

    expect((await getProfile(school.parent)).firstName).toBe('Carli');
  });
});

describe('a change of allergies', () => {
  it('by a parent notifies the class’s staff and the principal, once each', async () => {
    await readBody(school.principal.patch(`/staff/${school.principal.id}`, { classId: school.classId }));

    await updateDetails(school.parent, { allergies: 'Peanuts' });

    expect(await listNotificationTypes(school.teacher)).toEqual(['allergies_changed']);
    expect(await listNotificationTypes(school.principal)).toEqual(['allergies_changed']);
  });

  it('is not named in the e-mail', async () => {
    await updateDetails(school.parent, { allergies: 'Peanuts' });

    const email = (await getEmails(school.teacher.email)).at(-1);

    expect(email.subject).toBe('Carli’s health details have changed');
    expect(email.text).not.toMatch(/peanuts|allerg/i);
  });

  it('notifies again when the allergies are cleared, and not when they are saved unchanged', async () => {
    for (const allergies of ['Peanuts', 'Peanuts', '']) await updateDetails(school.parent, { allergies });

    expect(await listNotificationTypes(school.teacher)).toHaveLength(2);
  });

  it('by staff notifies nobody', async () => {
    await updateDetails(school.teacher, { allergies: 'Peanuts' });

    expect(await listNotificationTypes(school.principal)).toEqual([]);
  });

  it('by a guardian on the staff notifies also from the child form', async () => {
    await linkAsGuardian(school.teacher);

    await readBody(school.teacher.patch(`/children/${school.childId}`, { allergies: 'Peanuts' }));

    expect(await listNotificationTypes(school.principal)).toEqual(['allergies_changed']);
  });
});

describe('contacts', () => {
  it('need a phone number', async () => {
    const response = await school.parent.post(
      `/children/${school.childId}/emergency-contacts`,
      buildContact({ phone: '' }),
    );

    expect(response.body.details.fields).toEqual([{ path: 'phone', code: 'required' }]);
  });

  it('that staff added can be corrected by a parent', async () => {
    const { id } = await addContact(school.teacher, school.childId);

    await readBody(school.parent.put(`/emergency-contacts/${id}`, buildContact({ phone: '084 111 2222' })));

    expect((await getProfile(school.teacher)).contacts).toMatchObject([{ phone: '+27841112222' }]);
  });

  it('can be deleted', async () => {
    const { id } = await addContact(school.parent, school.childId);

    await readBody(school.parent.delete(`/emergency-contacts/${id}`));

    expect((await getProfile(school.teacher)).contacts).toEqual([]);
  });

  it('never give a parent another guardian’s number', async () => {
    const phone = '+27841112222';
    const secondGuardian = await createParent(school.principal, [school.childId], { phone });
    await addContact(secondGuardian, school.childId, { phone });
    await addContact(school.teacher, school.childId, { phone });

    const profile = await getProfile(school.parent);

    expect(profile.contacts).toHaveLength(2);
    expect(JSON.stringify(profile)).not.toContain(phone);
  });

  it('of another guardian cannot be deleted by a parent', async () => {
    const { id } = await addContact(await createParent(school.principal, [school.childId]), school.childId);

    expect(formatError(await school.parent.delete(`/emergency-contacts/${id}`))).toBe('403 FORBIDDEN');
  });
});

describe('custody note', () => {
  beforeEach(async () => {
    await setCustodyNote(school);
  });

  it('is shown to a teacher', async () => {
    expect((await getProfile(school.teacher)).custodyNote).toBe(CUSTODY_NOTE);
  });

  it('shows on every scan by staff, a repeated one included', async () => {
    const person = await addPerson(school);

    const results = [await scanCode(school, person), await scanCode(school, person)];

    expect(results.map(({ pickup }) => pickup.custodyNote)).toEqual([CUSTODY_NOTE, CUSTODY_NOTE]);
  });

  it.each(['parent', 'teacher', 'principal'])('is hidden from a guardian with role=%s', async (role) => {
    await linkAsGuardian(school[role]);

    const profiles = [await getProfile(school[role]), ...(await listItems(school[role], '/emergency-profiles'))];

    expect(profiles.map((profile) => profile.custodyNote)).toEqual([null, null]);
  });

  it('refers a scan by a guardian on the staff to a colleague', async () => {
    await linkAsGuardian(school.teacher);

    expect(await scanCode(school, await addPerson(school))).toEqual({
      isAuthorised: false,
      isStaffRequired: true,
      pickup: null,
    });
  });

  it('cannot be removed by a guardian on the staff', async () => {
    await linkAsGuardian(school.principal);

    const response = await school.principal.put(`/children/${school.childId}/custody-note`, { text: '' });

    expect(formatError(response)).toBe('403 FORBIDDEN');
  });

  it('is removed by an empty text', async () => {
    await setCustodyNote(school, ' ');

    expect((await getProfile(school.teacher)).custodyNote).toBeNull();
  });
});

describe('class list PDF', () => {
  let path;

  beforeEach(() => {
    path = `/classes/${school.classId}/emergency-list/pdf`;
  });

  it('prints allergies and whom to phone', async () => {
    await updateDetails(school.parent, { allergies: 'Peanuts' });
    await addContact(school.parent, school.childId);

    expect(await readPdfText(school.teacher, path)).toMatch(
      /Carli Botha Allergies: Peanuts Marli Botha · Guardian Hester Botha · Grandparent · 083 765 4321/,
    );
  });

  it('prints no custody note, ID number or medical aid', async () => {
    await updateDetails(school.parent, { idNumber: ID_NUMBER, medicalAid: 'Bonitas 123' });
    await setCustodyNote(school);

    expect(await readPdfText(school.teacher, path)).not.toMatch(new RegExp(`Court|${ID_NUMBER}|Bonitas`));
  });

  it('uses the school’s enforced language', async () => {
    await readBody(school.principal.patch('/school', { languagePolicy: 'af' }));

    expect(await readPdfText(school.teacher, path)).toContain('Noodlys, Sunbirds');
  });

  it('keeps each child’s row on one page', async () => {
    const childIds = await createChildren(school.principal, school.classId, 6);
    await Promise.all(
      childIds.map((childId) =>
        updateDetails(school.teacher, { conditions: `START ${'asthma '.repeat(130)}END` }, childId),
      ),
    );

    const pages = await readPdfPages(school.teacher, path);

    expect(pages.length).toBeGreaterThan(1);
    expect(pages.map((page) => page.split('START').length)).toEqual(pages.map((page) => page.split('END').length));
  });

  it('is audited', async () => {
    await readBody(school.teacher.get(path));

    expect(await queryRows('select action from audit_entries where ref_id = $1', [school.classId])).toEqual([
      { action: 'emergency_list_exported' },
    ]);
  });
});
