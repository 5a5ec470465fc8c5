import { describe, expect, it } from 'vitest';

import { formatError, listItems } from '../../support/api-client.ts';
import { buildChild, createChild, createClass, createTestSchool, registerPrincipal } from '../../support/school.ts';
import { queryRows } from '../../support/server.ts';

describe('child record', () => {
  it('returns the date of birth unshifted by the server time zone', async () => {
    const { teacher, childId } = await createTestSchool();

    expect((await teacher.get(`/children/${childId}`)).body.dateOfBirth).toBe('2021-07-15');
  });

  it.each([
    ['dateOfBirth', '2027-03-03', 'date_in_future'],
    ['dateOfBirth', '2023-02-31', 'invalid'],
    ['enrolmentDate', '2020-01-01', 'date_before_birth'],
    ['idNumber', '2203155123085', 'invalid_id_number'],
  ])('refuses %s=%s as %s', async (path, value, code) => {
    const { teacher, classId } = await createTestSchool();

    const response = await teacher.post('/children', buildChild(classId, { [path]: value }));

    expect(response.body.details.fields).toEqual([{ path, code }]);
  });

  it.each([
    ['220315 5123 084', '2203155123084'],
    ['A01234567', 'A01234567'],
    ['', null],
  ])('stores idNumber=%j as %j', async (idNumber, expectedIdNumber) => {
    const { teacher, classId } = await createTestSchool();

    const childId = await createChild(teacher, classId, { idNumber });

    expect((await teacher.get(`/children/${childId}`)).body.idNumber).toBe(expectedIdNumber);
  });

  it('audits a read of the ID number', async () => {
    const { teacher, classId } = await createTestSchool();
    const childId = await createChild(teacher, classId, { idNumber: '2203155123084' });

    await teacher.get(`/children/${childId}`);

    expect(await queryRows('select action, actor_id from audit_entries where child_id = $1', [childId])).toEqual([
      { action: 'child_identity_read', actor_id: teacher.id },
    ]);
  });

  it('refuses a move to a class of another school', async () => {
    const { teacher, childId } = await createTestSchool();
    const classId = await createClass(await registerPrincipal());

    expect(formatError(await teacher.patch(`/children/${childId}`, { classId }))).toBe('404 NOT_FOUND');
  });

  it('sets the leaving date when archived', async () => {
    const { teacher, childId } = await createTestSchool();

    expect((await teacher.patch(`/children/${childId}`, { status: 'archived' })).body.leavingDate).toBe('2027-03-02');
  });

  it('clears the leaving date when restored', async () => {
    const { teacher, childId } = await createTestSchool();
    await teacher.patch(`/children/${childId}`, { status: 'archived' });

    expect((await teacher.patch(`/children/${childId}`, { status: 'active' })).body.leavingDate).toBeNull();
  });
});

describe('child list', () => {
  it('holds no ID number', async () => {
    const { teacher, classId } = await createTestSchool();
    await createChild(teacher, classId, { idNumber: '2203155123084' });

    expect((await teacher.get('/children')).text).not.toContain('2203155123084');
  });

  it('sorts regardless of case and accents', async () => {
    const { teacher, classId } = await createTestSchool();
    for (const firstName of ['Zoë', 'Émile', 'ben']) await createChild(teacher, classId, { firstName });

    const children = await listItems(teacher, '/children');

    expect(children.map((child) => child.firstName)).toEqual(['ben', 'Carli', 'Émile', 'Zoë']);
  });
});
