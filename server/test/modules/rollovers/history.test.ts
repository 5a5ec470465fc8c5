import { describe, expect, it } from 'vitest';

import { listItems, readBody } from '../../support/api-client.ts';
import { createApprovedAssessment, createRatedAssessment } from '../../support/assessments.ts';
import { getRegisterItem, markChild, markDates, runAutoAbsentAt } from '../../support/attendance.ts';
import { buildChildCsv, importFile } from '../../support/class-lists.ts';
import { readPdfText } from '../../support/files.ts';
import { createDecemberSchool, ROLLOVER_DATE, runRollover } from '../../support/rollovers.ts';
import { listNotificationTypes } from '../../support/school.ts';
import { clock } from '../../support/server.ts';

const NEXT_DATE = '2027-12-08';

async function listHomeMarks({ principal }) {
  const { attendance } = await readBody(principal.get('/home/staff'));
  return attendance.registers.flatMap(({ className, items }) =>
    items.map((item) => [className, item.firstName, item.status]),
  );
}

describe('last year', () => {
  it.each([
    ['a marked register', ({ classId }) => `/classes/${classId}/register?date=2027-11-02`],
    ['an unmarked register', ({ classId }) => `/classes/${classId}/register?date=2027-11-04`],
    ['a monthly export', () => '/attendance/monthly-register/csv?month=2027-11'],
    [
      'the export of a month without marks',
      ({ classId }) => `/attendance/monthly-register/csv?month=2027-10&classId=${classId}`,
    ],
    ['the dashboard', () => '/attendance/dashboard?month=2027-11'],
  ])('keeps %s as it was, under the old class name', async (_record, getPath) => {
    const school = await createDecemberSchool();
    await markDates(school, { '2027-11-02': 'absent', '2027-11-03': 'present' });
    const expectedText = (await school.teacher.get(getPath(school))).text;

    await runRollover(school);

    expect(expectedText).toMatch(/Owls.*Carli/);
    expect((await school.teacher.get(getPath(school))).text).toBe(expectedText);
  });

  it('prints the old classes in the monthly PDF in January', async () => {
    const school = await createDecemberSchool();
    await runRollover(school);

    clock.setTime('2028-01-04T08:00:00+02:00');

    expect(await readPdfText(school.principal, '/attendance/monthly-register/pdf?month=2027-11')).toMatch(
      /Owls.*Carli.*Sunbirds.*Siya/,
    );
  });

  it.each([
    ['an approved report', createApprovedAssessment],
    ['a draft', createRatedAssessment],
  ])('prints the old class name on %s', async (_record, createAssessment) => {
    const school = await createDecemberSchool();
    const assessmentId = await createAssessment(school, { term: 4 });

    await runRollover(school);

    expect(await readPdfText(school.teacher, `/assessments/${assessmentId}/pdf`)).toContain('Owls');
  });

  it('lists a report under its old class only', async () => {
    const school = await createDecemberSchool();
    const id = await createApprovedAssessment(school);

    await runRollover(school);

    expect(await listItems(school.teacher, `/assessments?classId=${school.classId}`)).toMatchObject([{ id }]);
    expect(await listItems(school.teacher, `/assessments?classId=${school.gradeRClassId}`)).toEqual([]);
  });

  it('lists the old classes with the date of their last register', async () => {
    const school = await createDecemberSchool();
    await markDates(school, { '2027-11-02': 'absent', '2027-11-03': 'present' });

    await runRollover(school);

    expect(await listItems(school.teacher, '/classes/archived')).toMatchObject([
      { name: 'Owls', year: 2027, lastRegisterDate: '2027-11-03' },
      { name: 'Sunbirds', year: 2027, lastRegisterDate: null },
    ]);
  });
});

describe('the rest of December', () => {
  async function rollOverAfterRegister() {
    const school = await createDecemberSchool();
    await markChild(school, { date: ROLLOVER_DATE });
    await runRollover(school);
    return school;
  }

  it('shows that morning’s marks on Home, in the new class', async () => {
    expect(await listHomeMarks(await rollOverAfterRegister())).toEqual([['Sunbirds', 'Carli', 'present']]);
  });

  it('keeps that morning’s marks on the old register', async () => {
    expect((await getRegisterItem(await rollOverAfterRegister(), ROLLOVER_DATE)).status).toBe('present');
  });

  it('sends no absence notice for a marked child or a graduate', async () => {
    const { parent } = await rollOverAfterRegister();

    await runAutoAbsentAt('09:00', ROLLOVER_DATE);

    expect(await listNotificationTypes(parent)).toEqual([]);
  });

  it('marks only the remaining child absent on the next day', async () => {
    const school = await rollOverAfterRegister();

    await runAutoAbsentAt('09:00', NEXT_DATE);

    expect(await listHomeMarks(school)).toEqual([['Sunbirds', 'Carli', 'absent']]);
    expect(await listNotificationTypes(school.parent)).toEqual(['attendance_absent']);
  });

  it('shows on Home a mark that an offline phone made in the old class', async () => {
    const school = await rollOverAfterRegister();
    clock.setTime(`${NEXT_DATE}T08:00:00+02:00`);

    await markChild(school, { date: NEXT_DATE, classId: school.classId });

    expect(await listHomeMarks(school)).toEqual([['Sunbirds', 'Carli', 'present']]);
  });

  it('expects no Grade R reports for term 4 from a child who moved into Grade R', async () => {
    const school = await createDecemberSchool();
    await createApprovedAssessment(school, { term: 4 });

    await runRollover(school);

    expect((await readBody(school.principal.get('/home/staff'))).reportCounts).toMatchObject({
      expectedCount: 1,
      approvedCount: 1,
    });
  });

  it('enrols an imported intake from the first day of the new year', async () => {
    const { principal } = await rollOverAfterRegister();

    await importFile(principal, buildChildCsv({ Name: 'Ann', Class: 'Owls' }, { Name: 'Ben', Class: 'Bees' }));

    expect((await listItems(principal, '/children')).slice(0, 2)).toMatchObject(
      Array(2).fill({ enrolmentDate: '2028-01-01' }),
    );
  });

  it('tells two classes of one name apart on the dashboard', async () => {
    const school = await createDecemberSchool();
    await markChild({ ...school, childId: school.graduateId }, { date: ROLLOVER_DATE });
    await runRollover(school);

    await markChild(school, { date: ROLLOVER_DATE });

    const { classes } = await readBody(school.principal.get('/attendance/dashboard'));
    expect(classes.map(({ name }) => name)).toEqual(['Sunbirds', 'Sunbirds (2028)']);
  });
});
