import { beforeEach, describe, expect, it } from 'vitest';

import { formatError, listItems, readBody } from '../../support/api-client.ts';
import { addPerson, collectChild, ID_NUMBER, listOutcomes, scanCode, setActive } from '../../support/pickup.ts';
import { createParent, createTestSchool, listNotificationTypes } from '../../support/school.ts';
import { clock, getEmails } from '../../support/server.ts';
import { setSchoolTime } from '../../support/staff.ts';

const REFUSAL = { isAuthorised: false, isStaffRequired: false, pickup: null };

let school;
let person;

beforeEach(async () => {
  school = await createTestSchool();
  person = await addPerson(school, { idNumber: ID_NUMBER });
});

describe('an active code', () => {
  it('shows the person and the child', async () => {
    expect(await scanCode(school, person)).toMatchObject({
      isAuthorised: true,
      pickup: {
        person: { name: 'Nomsa Zulu', relation: 'grandparent', idNumberSuffix: '3084' },
        child: { firstName: 'Carli', className: 'Sunbirds' },
        earlierPickup: null,
      },
    });
  });

  it('notifies every guardian', async () => {
    const secondGuardian = await createParent(school.principal, [school.childId], { language: 'af' });
    setSchoolTime('14:05');

    await scanCode(school, person);

    expect((await getEmails(school.parent.email)).at(-1).text).toContain('Nomsa Zulu collected Carli at 14:05');
    expect((await getEmails(secondGuardian.email)).at(-1).subject).toBe('Carli is afgehaal');
  });

  it('logs nothing new within 5 minutes', async () => {
    setSchoolTime('14:00');
    const firstResult = await scanCode(school, person);
    setSchoolTime('14:04:30');

    expect(await scanCode(school, person)).toEqual(firstResult);
    expect(await listNotificationTypes(school.parent)).toEqual(['pickup_logged']);
  });

  it('logs one pickup for concurrent scans', async () => {
    await Promise.all([scanCode(school, person), scanCode(school, person), scanCode(school, person)]);

    expect(await listOutcomes(school)).toEqual(['collected']);
  });

  it('logs a later scan and shows the earlier pickup', async () => {
    setSchoolTime('14:00');
    const { occurredAt } = (await scanCode(school, person)).pickup;
    setSchoolTime('14:05:30');

    const { pickup } = await scanCode(school, person);

    expect(pickup.earlierPickup).toEqual({ personName: 'Nomsa Zulu', occurredAt });
    expect(await listOutcomes(school)).toEqual(['collected', 'collected']);
  });

  it('shows a pickup that another person has just made', async () => {
    await collectChild(school, { name: 'Sipho Dube' });

    expect((await scanCode(school, person)).pickup.earlierPickup.personName).toBe('Sipho Dube');
  });

  it('does not show the previous day’s pickup', async () => {
    await scanCode(school, person);
    clock.setTime('2027-03-03T14:00:00+02:00');

    expect((await scanCode(school, person)).pickup.earlierPickup).toBeNull();
  });
});

describe('a refused code', () => {
  it.each(['0'.repeat(32), '', 'not a token\0'])('is logged as unknown for qrToken=%j', async (qrToken) => {
    expect(await scanCode(school, { qrToken })).toEqual(REFUSAL);
    expect(await listOutcomes(school)).toEqual(['unknown_code']);
  });

  it('is logged with its person when it is inactive', async () => {
    await readBody(setActive(school.parent, person, false));

    expect(await scanCode(school, person)).toEqual(REFUSAL);
    expect(await listItems(school.teacher, '/pickups')).toMatchObject([
      { outcome: 'inactive_code', personName: 'Nomsa Zulu', childName: 'Carli Botha' },
    ]);
  });

  it('is logged when the child is archived', async () => {
    await readBody(school.principal.patch(`/children/${school.childId}`, { status: 'archived' }));

    expect(await scanCode(school, person)).toEqual(REFUSAL);
    expect(await listOutcomes(school)).toEqual(['child_archived']);
  });

  it('names nobody in another school’s log', async () => {
    const otherSchool = await createTestSchool();

    expect(await scanCode(otherSchool, person)).toEqual(REFUSAL);
    expect(await listItems(otherSchool.teacher, '/pickups')).toMatchObject([
      { outcome: 'unknown_code', personName: null, childName: null },
    ]);
  });
});

describe('look-up by child', () => {
  it('logs the pickup with its method and staff member', async () => {
    await readBody(school.teacher.post('/pickups', { personId: person.id }));

    expect(await listItems(school.teacher, '/pickups')).toMatchObject([
      { outcome: 'collected', method: 'lookup', recorderName: 'Pieter Marais' },
    ]);
  });

  it('refuses an inactive person', async () => {
    await readBody(setActive(school.principal, person, false));

    expect(await readBody(school.teacher.post('/pickups', { personId: person.id }))).toEqual(REFUSAL);
  });
});

describe('voiding', () => {
  let voidPath;

  beforeEach(async () => {
    voidPath = `/pickups/${(await scanCode(school, person)).pickup.id}/void`;
  });

  it('alerts the principal and the guardians once', async () => {
    await Promise.all([readBody(school.teacher.post(voidPath)), readBody(school.teacher.post(voidPath))]);

    expect(await listNotificationTypes(school.principal)).toEqual(['pickup_alert']);
    expect(await listNotificationTypes(school.parent)).toEqual(['pickup_voided', 'pickup_logged']);
  });

  it('makes the next scan a new pickup with a warning', async () => {
    await readBody(school.teacher.post(voidPath));

    expect((await scanCode(school, person)).pickup).toMatchObject({ hasVoidedPickup: true, earlierPickup: null });
    expect(await listOutcomes(school)).toEqual(['collected', 'voided']);
  });

  it('is refused on a later day', async () => {
    clock.setTime('2027-03-03T07:00:00+02:00');

    expect(formatError(await school.teacher.post(voidPath))).toBe('409 INVALID_TRANSITION');
  });
});

describe('log', () => {
  it('files a pickup under its South African date', async () => {
    clock.setTime('2027-03-02T22:10:00Z');
    await scanCode(school, person);

    expect(await listItems(school.teacher, '/pickups?date=2027-03-02')).toEqual([]);
    expect(await listItems(school.teacher, '/pickups?date=2027-03-03')).toHaveLength(1);
  });

  it('keeps the name that the person had at the pickup', async () => {
    await scanCode(school, person);

    await readBody(school.parent.patch(`/pickup-people/${person.id}`, { name: 'Sipho Dube' }));

    expect(await listItems(school.teacher, '/pickups')).toMatchObject([{ personName: 'Nomsa Zulu' }]);
  });
});
