import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import { formatError, readBody } from '../../support/api-client.ts';
import {
  buildMark,
  createAttendanceSchool,
  createClosure,
  getRegisterItem,
  listRegisterItems,
  markChild,
  saveMarks,
  TODAY,
} from '../../support/attendance.ts';
import { createChild, createChildren, createClass, createTestSchool } from '../../support/school.ts';
import { clock, queryRows } from '../../support/server.ts';

let school;
beforeEach(async () => {
  school = await createAttendanceSchool();
});

const updateChild = (changes) => readBody(school.principal.patch(`/children/${school.childId}`, changes));

describe('register', () => {
  it('lists an unmarked child with the allergies', async () => {
    await updateChild({ allergies: 'Peanuts' });

    expect(await getRegisterItem(school)).toMatchObject({
      status: null,
      time: null,
      isAutomatic: false,
      allergies: 'Peanuts',
    });
  });

  it('holds no ID number', async () => {
    await updateChild({ idNumber: '2203155123084' });

    expect(JSON.stringify(await listRegisterItems(school))).not.toContain('2203155123084');
  });

  it('lists the children who were enrolled on its date', async () => {
    await markChild(school, { date: '2027-02-10' });
    await updateChild({ status: 'archived', leavingDate: '2027-02-12' });
    await createChild(school.principal, school.classId, { enrolmentDate: '2027-02-15' });

    expect(await listRegisterItems(school, '2027-02-10')).toMatchObject([
      { childId: school.childId, status: 'present' },
    ]);
  });

  it('keeps a mark in its class when it is corrected after a move', async () => {
    await markChild(school, { date: '2027-03-01' });
    await updateChild({ classId: await createClass(school.principal) });

    await markChild(school, { date: '2027-03-01', status: 'absent' });

    expect(await getRegisterItem(school, '2027-03-01')).toMatchObject({ status: 'absent' });
  });

  it('puts a mark that arrives after a move in the class that made it', async () => {
    await updateChild({ classId: await createClass(school.principal) });

    await markChild(school, { date: '2027-03-01', classId: school.classId });

    expect(await getRegisterItem(school, '2027-03-01')).toMatchObject({ status: 'present' });
  });

  it('defaults to the date in South Africa', async () => {
    clock.setTime('2027-03-01T22:00:00Z');

    expect((await readBody(school.teacher.get(`/classes/${school.classId}/register`))).date).toBe('2027-03-02');
  });

  it('names the holiday of a closed day', async () => {
    const { closedDay } = await readBody(school.teacher.get(`/classes/${school.classId}/register?date=2027-01-01`));

    expect(closedDay.name).toBe('New Year’s Day');
  });

  it('is closed on the Monday after a proclaimed Sunday holiday', async () => {
    await createClosure(school.principal, { type: 'public_holiday', name: 'Election Day', startDate: '2027-02-28' });

    const { closedDay } = await readBody(school.teacher.get(`/classes/${school.classId}/register?date=2027-03-01`));

    expect(closedDay.name).toBe('Election Day');
  });

  it('stays readable on Standard', async () => {
    await markChild(school);
    await school.principal.patch('/school', { plan: 'standard' });

    expect(await getRegisterItem(school)).toMatchObject({ status: 'present' });
  });

  it('is part of the staff Home', async () => {
    await markChild(school);

    const { attendance } = await readBody(school.teacher.get('/home/staff'));

    expect(attendance.registers).toMatchObject([
      { classId: school.classId, date: TODAY, items: [{ status: 'present' }] },
    ]);
  });
});

describe('a mark', () => {
  it.each([
    [{ status: 'late', time: '07:55' }, { time: '07:55' }],
    [{ status: 'late', markedAt: '2027-03-02T05:40:00Z' }, { time: '07:40' }],
    [
      { status: 'absent', reason: 'sick', time: '07:55' },
      { reason: 'sick', time: null },
    ],
    [{ status: 'present', reason: 'sick' }, { reason: null }],
  ])('of %j is stored with %j', async (overrides, expectedFields) => {
    await markChild(school, overrides);

    expect(await getRegisterItem(school)).toMatchObject({ status: overrides.status, ...expectedFields });
  });

  it.each([
    [{ date: '2027-03-03' }, 'DATE_IN_FUTURE'],
    [{ date: '2025-12-31' }, 'CHILD_NOT_ENROLLED'],
    [{ classId: '00000000-0000-4000-8000-000000000000' }, 'NOT_FOUND'],
  ])('of %j is rejected with errorCode=%s', async (overrides, errorCode) => {
    expect(await markChild(school, overrides)).toMatchObject({ errorCode });
  });

  it.each([{ status: 'away' }, { time: '25:00' }, { date: '2027-02-30' }, { markedAt: '0000-01-01T00:00:00Z' }])(
    'of %j is invalid',
    async (overrides) => {
      const response = await school.teacher.post('/attendance/marks', {
        marks: [buildMark(school.childId, overrides)],
      });

      expect(formatError(response)).toBe('400 VALIDATION_FAILED');
    },
  );

  it('that is rejected leaves the others of its request saved', async () => {
    const childIds = [school.childId, ...(await createChildren(school.principal, school.classId, 2))];
    await updateChild({ status: 'archived', leavingDate: '2027-03-01' });

    const results = await saveMarks(
      school.teacher,
      childIds.map((childId) => buildMark(childId)),
    );

    expect(results.map((result) => result.errorCode)).toEqual(['CHILD_NOT_ENROLLED', undefined, undefined]);
    expect(await listRegisterItems(school)).toMatchObject([{ status: 'present' }, { status: 'present' }]);
  });

  it('for a child of another school is rejected beside a valid one', async () => {
    const otherSchool = await createTestSchool();

    const results = await saveMarks(school.teacher, [buildMark(otherSchool.childId), buildMark(school.childId)]);

    expect(results.map((result) => result.errorCode)).toEqual(['NOT_FOUND', undefined]);
  });
});

describe('conflicts', () => {
  it('keeps the later mark when the earlier one arrives last', async () => {
    await markChild(school, { status: 'late', markedAt: '2027-03-02T07:50:00+02:00' });

    await markChild(
      { ...school, teacher: school.principal },
      { status: 'absent', markedAt: '2027-03-02T07:30:00+02:00' },
    );

    expect(await getRegisterItem(school)).toMatchObject({ status: 'late' });
  });

  it('clamps a markedAt in the future', async () => {
    await markChild(school, { status: 'absent', markedAt: '2030-01-01T00:00:00Z' });
    clock.setTime('2027-03-02T08:05:00+02:00');

    await markChild(school);

    expect(await getRegisterItem(school)).toMatchObject({ status: 'present' });
  });

  it('ignores the replay of a clamped mark', async () => {
    const clampedMark = { clientId: randomUUID(), status: 'absent', markedAt: '2030-01-01T00:00:00Z' };
    await markChild(school, clampedMark);
    clock.setTime('2027-03-02T08:05:00+02:00');
    await markChild(school);

    await markChild(school, clampedMark);

    expect(await getRegisterItem(school)).toMatchObject({ status: 'present' });
  });

  it('accepts the same marks sent concurrently in opposite orders', async () => {
    const marks = (await createChildren(school.principal, school.classId, 10)).map((childId) => buildMark(childId));

    const results = await Promise.all([
      saveMarks(school.teacher, marks),
      saveMarks(school.teacher, marks.toReversed()),
    ]);

    expect(results.flat().filter((result) => result.errorCode)).toEqual([]);
  });

  it('gives the same register for any arrival order and batching of the same marks', async () => {
    const childIds = [school.childId, await createChild(school.principal, school.classId)];
    const markArbitrary = fc.record({
      clientId: fc.uuid({ version: 4 }),
      childId: fc.constantFrom(...childIds),
      date: fc.constant(TODAY),
      status: fc.constantFrom('present', 'late', 'absent'),
      // Few distinct instants, so that ties occur.
      markedAt: fc.constantFrom('2027-03-02T05:10:00Z', '2027-03-02T07:10:00+02:00', '2027-03-02T05:20:00Z'),
    });
    const orderingsArbitrary = fc
      .uniqueArray(markArbitrary, { minLength: 2, maxLength: 8, selector: (mark) => mark.clientId })
      .chain((marks) => fc.tuple(fc.constant(marks), fc.shuffledSubarray(marks, { minLength: marks.length })));

    async function replayMarks(marks, batchSize) {
      await queryRows('delete from attendance_marks; delete from client_writes');
      for (let index = 0; index < marks.length; index += batchSize) {
        await saveMarks(school.teacher, marks.slice(index, index + batchSize));
      }
      return listRegisterItems(school);
    }

    await fc.assert(
      fc.asyncProperty(
        orderingsArbitrary,
        fc.integer({ min: 1, max: 4 }),
        async ([marks, shuffledMarks], batchSize) => {
          expect(await replayMarks(shuffledMarks, batchSize)).toEqual(await replayMarks(marks, marks.length));
        },
      ),
      { seed: 20270302, numRuns: 40 },
    );
  });
});
