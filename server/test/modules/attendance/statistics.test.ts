import Papa from 'papaparse';
import { beforeEach, describe, expect, it } from 'vitest';

import { readBody } from '../../support/api-client.ts';
import { createRatedAssessment } from '../../support/assessments.ts';
import { createAttendanceSchool, markDates, runAutoAbsentAt } from '../../support/attendance.ts';
import { readPdfPages, readPdfText } from '../../support/files.ts';
import { createChild, createChildren, createClass, registerPrincipal } from '../../support/school.ts';
import { queryRows } from '../../support/server.ts';

const PDF_PATH = '/attendance/monthly-register/pdf';

let school;
beforeEach(async () => {
  school = await createAttendanceSchool();
});

async function readCsvRows(query = '') {
  const { text } = await school.principal.get(`/attendance/monthly-register/csv?${query}`);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

describe('dashboard', () => {
  const getDashboard = (query) => readBody(school.principal.get(`/attendance/dashboard?${query}`));

  beforeEach(async () => {
    const classId = await createClass(school.principal, { name: 'Meerkats' });
    const childId = await createChild(school.principal, classId, { firstName: 'Neo', enrolmentDate: '2027-01-01' });
    await markDates(school, {
      '2027-01-29': 'present',
      '2027-02-01': 'present',
      '2027-02-02': 'late',
      '2027-02-03': 'absent',
    });
    await markDates({ ...school, childId }, { '2027-02-01': 'absent', '2027-02-02': 'absent' });
  });

  it('gives the rate of each of six months', async () => {
    expect((await getDashboard('')).months.map(({ rate }) => rate)).toEqual([null, null, null, 100, 40, null]);
  });

  it.each([
    ['2026-10', '2027-03'],
    ['2026-09', '2026-09'],
  ])('ends the chart for month=%s at %s', async (month, expectedMonth) => {
    expect((await getDashboard(`month=${month}`)).months.at(-1).month).toBe(expectedMonth);
  });

  it('compares the month with the one before', async () => {
    expect(await getDashboard('month=2027-02')).toMatchObject({ rate: 40, rateChange: -60 });
  });

  it('ranks the classes by rate', async () => {
    expect((await getDashboard('month=2027-02')).classes).toMatchObject([
      { name: 'Sunbirds', rate: 67 },
      { name: 'Meerkats', rate: 0 },
    ]);
  });

  it('ranks the children by absences', async () => {
    expect((await getDashboard('month=2027-02')).absentees).toMatchObject([
      { firstName: 'Neo', absentCount: 2 },
      { firstName: 'Carli', absentCount: 1 },
    ]);
  });

  it('filters by class', async () => {
    expect(await getDashboard(`month=2027-02&classId=${school.classId}`)).toMatchObject({
      rate: 67,
      absentees: [{ firstName: 'Carli' }],
    });
  });

  it('leaves out marks after a backdated leaving date', async () => {
    await school.principal.patch(`/children/${school.childId}`, { status: 'archived', leavingDate: '2027-02-02' });

    expect(await getDashboard(`month=2027-02&classId=${school.classId}`)).toMatchObject({ rate: 100, absentees: [] });
  });

  it('counts nothing of another school', async () => {
    const otherPrincipal = await registerPrincipal();

    expect(await readBody(otherPrincipal.get('/attendance/dashboard?month=2027-02'))).toMatchObject({
      rate: null,
      classes: [],
      absentees: [],
    });
  });
});

describe('monthly register', () => {
  beforeEach(async () => {
    await markDates(school, { '2027-03-01': 'late' });
    await runAutoAbsentAt('09:00');
  });

  it('has a CSV row with the days and totals of each child', async () => {
    expect(await readCsvRows()).toMatchObject([
      {
        Class: 'Sunbirds',
        Surname: 'Botha',
        '2027-03-01': 'Late',
        '2027-03-02': 'Absent (automatic)',
        '2027-03-03': '',
        '2027-03-22': 'Closed',
        Late: '1',
        Absent: '1',
        'Attendance %': '50',
      },
    ]);
  });

  it('lists a child who moved under both classes', async () => {
    await markDates(school, { '2027-02-01': 'present' });
    await school.principal.patch(`/children/${school.childId}`, {
      classId: await createClass(school.principal, { name: 'Weavers' }),
    });
    await markDates(school, { '2027-02-02': 'present' });

    expect(await readCsvRows('month=2027-02')).toMatchObject([
      { Class: 'Sunbirds', '2027-02-02': 'Not in this class', Present: '1' },
      { Class: 'Weavers', '2027-02-01': 'Not in this class', Present: '1' },
    ]);
  });

  it('prints the marks, closed days and totals of a child', async () => {
    expect(await readPdfText(school.principal, PDF_PATH)).toContain(`Carli Botha L A* ${'/ '.repeat(11)}0 1 1 50`);
  });

  it.each(['M 15 T 16', 'A* = Absent (automatic)', 'Good Friday: 26', 'Signature'])(
    'prints %j',
    async (expectedText) => {
      expect(await readPdfText(school.principal, PDF_PATH)).toContain(expectedText);
    },
  );

  it('uses the language that the school enforces', async () => {
    await school.principal.patch('/school', { languagePolicy: 'af' });

    expect(await readPdfText(school.principal, PDF_PATH)).toContain('Bywoningsregister, Maart 2027');
  });

  it('repeats the heading on each page of a large class', async () => {
    await createChildren(school.principal, school.classId, 35);

    const pages = await readPdfPages(school.principal, PDF_PATH);

    expect(pages.map((page) => page.includes('Sunbirds'))).toEqual([true, true]);
  });

  it('says so when no child was enrolled', async () => {
    expect(await readPdfText(school.principal, `${PDF_PATH}?month=2020-01`)).toContain('No children were enrolled');
  });

  it('can be exported on Standard', async () => {
    await school.principal.patch('/school', { plan: 'standard' });

    expect(await readCsvRows()).toHaveLength(1);
  });

  it('records each export in the audit log', async () => {
    await readCsvRows();

    expect(
      await queryRows('select action from audit_entries where actor_id = $1', [school.principal.id]),
    ).toContainEqual({ action: 'attendance_exported' });
  });
});

describe('progress report', () => {
  const readReport = async () => readPdfText(school.teacher, `/assessments/${await createRatedAssessment(school)}/pdf`);

  it('prints the days present of its term', async () => {
    await markDates(school, {
      '2026-12-01': 'present',
      '2027-02-01': 'present',
      '2027-02-02': 'late',
      '2027-02-03': 'absent',
    });

    expect(await readReport()).toContain('Days present: 2 of 3');
  });

  it('omits the days present of a term without marks', async () => {
    expect(await readReport()).not.toContain('Days present');
  });
});

it.each(['2000-01', '2099-12'])('charts the months around %s, the edge of the accepted range', async (month) => {
  expect((await school.principal.get(`/attendance/dashboard?month=${month}`)).body.months).toHaveLength(6);
});
