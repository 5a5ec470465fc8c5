import { describe, expect, it } from 'vitest';

import { formatError, listItems, readBody } from '../../support/api-client.ts';
import {
  createDecemberSchool,
  findOwnClass,
  getRolloverPlan,
  requestRollover,
  ROLLOVER_DATE,
  runRollover,
} from '../../support/rollovers.ts';
import { createChild, createClass, createUser, registerPrincipal } from '../../support/school.ts';
import { clock } from '../../support/server.ts';

async function createSingleClassSchool(ageBand, childOverrides = {}) {
  const principal = await registerPrincipal();
  const classId = await createClass(principal, { name: 'Bees', ageBand });
  return { principal, classId, childId: await createChild(principal, classId, childOverrides) };
}

function getChild({ principal, childId }) {
  return readBody(principal.get(`/children/${childId}`));
}

describe('preview', () => {
  it.each([
    ['0-18m', '2026-07-01', '18-36m', false],
    ['0-18m', '2026-07-02', '18-36m', true],
    ['3-4y', '2024-01-02', '4-5y', true],
    ['5-6y', '2023-06-30', 'grade_r', false],
    ['5-6y', '2023-07-01', 'grade_r', true],
  ])(
    'says whether a child in %s born on %s is too young for %s: %s',
    async (ageBand, dateOfBirth, nextBand, expected) => {
      const { children } = await getRolloverPlan(await createSingleClassSchool(ageBand, { dateOfBirth }));

      expect(children[0].tooYoungFor.includes(nextBand)).toBe(expected);
    },
  );

  it('is early before term 4', async () => {
    expect((await getRolloverPlan(await createSingleClassSchool('3-4y'))).isEarly).toBe(true);
  });

  it('offers last year in January', async () => {
    const school = await createDecemberSchool();

    clock.setTime('2028-01-04T08:00:00+02:00');

    expect(await getRolloverPlan(school)).toMatchObject({ fromYear: 2027, isEarly: false });
  });

  it('shows the result, and no further plan, after a rollover in December', async () => {
    const school = await createDecemberSchool();

    await runRollover(school);

    expect(await readBody(school.principal.get('/rollovers/preview'))).toEqual({
      plan: null,
      lastRollover: { fromYear: 2027, date: ROLLOVER_DATE, movedCount: 1, archivedCount: 1 },
    });
  });
});

describe('children', () => {
  it.each([
    ['0-18m', '18-36m'],
    ['18-36m', '3-4y'],
    ['3-4y', '4-5y'],
    ['4-5y', '5-6y'],
    ['5-6y', 'grade_r'],
  ])('moves a child from %s to %s', async (ageBand, expectedBand) => {
    const school = await createSingleClassSchool(ageBand);

    await runRollover(school);

    expect((await getChild(school)).ageBand).toBe(expectedBand);
  });

  it('archives Grade R', async () => {
    const school = await createDecemberSchool();

    await runRollover(school);

    expect(await listItems(school.principal, '/children?status=archived')).toMatchObject([
      { id: school.graduateId, className: 'Sunbirds', leavingDate: ROLLOVER_DATE },
    ]);
  });

  it('keeps children back on request, also in Grade R', async () => {
    const school = await createDecemberSchool();
    const { children } = await getRolloverPlan(school);

    await runRollover(
      school,
      children.map(({ id, sameBandKey }) => ({ childId: id, targetKey: sameBandKey })),
    );

    expect(await listItems(school.principal, '/children')).toMatchObject([
      { className: 'Owls' },
      { className: 'Sunbirds' },
    ]);
  });

  it('archives a younger child on request', async () => {
    const school = await createSingleClassSchool('3-4y');

    await runRollover(school, [{ childId: school.childId, targetKey: null }]);

    expect((await getChild(school)).status).toBe('archived');
  });

  it('keeps the age band of a child who has not started', async () => {
    const school = await createSingleClassSchool('grade_r', { enrolmentDate: '2028-01-12' });

    await runRollover(school);

    expect(await getChild(school)).toMatchObject({ status: 'active', ageBand: 'grade_r' });
  });

  it('leaves an archived child unchanged', async () => {
    const school = await createSingleClassSchool('3-4y', { status: 'archived', leavingDate: '2027-02-12' });
    const expectedChild = await getChild(school);

    await runRollover(school);

    expect(await getChild(school)).toEqual(expectedChild);
  });
});

describe('classes and staff', () => {
  it('replaces each class with next year’s', async () => {
    const school = await createDecemberSchool();

    await runRollover(school);

    expect(await listItems(school.principal, '/classes')).toMatchObject([
      { name: 'Owls', year: 2028, ageBand: '5-6y', childCount: 0 },
      { name: 'Sunbirds', year: 2028, ageBand: 'grade_r', childCount: 1 },
    ]);
  });

  it('uses a class that the principal made for next year', async () => {
    const school = await createSingleClassSchool('3-4y');
    const id = await createClass(school.principal, { name: 'Bees', ageBand: '4-5y', year: 2028 });

    await runRollover(school);

    expect(await listItems(school.principal, '/classes')).toMatchObject([{ id, childCount: 1 }]);
  });

  it('continues a class once when last year’s class of that name is still open', async () => {
    const school = await createDecemberSchool();
    await createClass(school.principal, { name: 'Owls', ageBand: '5-6y', year: 2026 });

    await runRollover(school);

    expect(await listItems(school.principal, '/classes')).toMatchObject([{ name: 'Owls' }, { name: 'Sunbirds' }]);
  });

  it('keeps parallel classes apart', async () => {
    const school = await createDecemberSchool();
    const { principal } = school;
    await createChild(principal, await createClass(principal, { name: 'Robins', ageBand: '5-6y' }), {
      firstName: 'Dineo',
    });
    await createClass(principal, { name: 'Weavers' });

    await runRollover(school);

    expect(await listItems(principal, '/children')).toMatchObject([
      { className: 'Sunbirds' },
      { className: 'Weavers' },
    ]);
  });

  it('generates no class for an age band that gets no child', async () => {
    const school = await createSingleClassSchool('3-4y');

    await runRollover(school, [{ childId: school.childId, targetKey: school.classId }]);

    expect(await listItems(school.principal, '/classes')).toMatchObject([{ name: 'Bees' }]);
  });

  it('keeps a teacher in the class of the same name', async () => {
    const school = await createDecemberSchool();

    await runRollover(school);

    expect(await findOwnClass(school.teacher)).toMatchObject({ name: 'Owls', year: 2028 });
  });

  it('moves the teacher of an emptied class to the children’s generated class', async () => {
    const school = await createSingleClassSchool('3-4y');
    const teacher = await createUser(school.principal, { classId: school.classId });

    await runRollover(school);

    expect(await findOwnClass(teacher)).toMatchObject({ name: '4–5 years', childCount: 1 });
  });
});

describe('refusals', () => {
  it('moves children once when the same rollover is sent twice', async () => {
    const school = await createSingleClassSchool('3-4y');

    const responses = await Promise.all([requestRollover(school), requestRollover(school)]);

    expect(responses.filter((response) => !response.ok).map(formatError)).toEqual(['409 ROLLOVER_ALREADY_DONE']);
    expect((await getChild(school)).ageBand).toBe('4-5y');
  });

  it('refuses a school on Standard', async () => {
    const school = await createSingleClassSchool('3-4y');
    await school.principal.patch('/school', { plan: 'standard' });

    expect(formatError(await requestRollover(school))).toBe('403 PLAN_UPGRADE_REQUIRED');
  });

  it('refuses a year that has not begun', async () => {
    const school = await createDecemberSchool();
    await runRollover(school);

    expect(formatError(await school.principal.post('/rollovers', { fromYear: 2028 }))).toBe('409 ROLLOVER_NOT_DUE');
  });

  it.each([
    ['child', (_school, otherSchool) => ({ childId: otherSchool.childId, targetKey: null })],
    ['class', (school, otherSchool) => ({ childId: school.childId, targetKey: otherSchool.classId })],
  ])('changes nothing if an override names another school’s %s', async (_record, buildOverride) => {
    const school = await createSingleClassSchool('3-4y');

    const response = await requestRollover(school, [buildOverride(school, await createSingleClassSchool('4-5y'))]);

    expect(formatError(response)).toBe('404 NOT_FOUND');
    expect(await listItems(school.principal, '/classes')).toMatchObject([{ id: school.classId, childCount: 1 }]);
  });
});
