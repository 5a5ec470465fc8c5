import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { formatError, listItems, readBody } from '../../support/api-client.ts';
import {
  addEntry,
  buildEntryWrite,
  createApprovedBabyReport,
  createBabyDraft,
  createBabySchool,
  createSubmittedBabyReport,
} from '../../support/baby-reports.ts';
import { readPdfText } from '../../support/files.ts';
import { listNotificationTypes } from '../../support/school.ts';

const YESTERDAY = { date: '2027-03-01' };

let school;
beforeEach(async () => {
  school = await createBabySchool();
});

async function createEmptyDraft() {
  const clientId = randomUUID();
  const reportId = await createBabyDraft(school, { clientId });
  await school.teacher.delete(`/baby-reports/entries/${clientId}`).query(buildEntryWrite(school.childId));
  return reportId;
}

it('hides a submitted report from the parent', async () => {
  expect((await school.parent.get(`/baby-reports/${await createSubmittedBabyReport(school)}`)).status).toBe(404);
});

it('shows the parent the totals of the latest approved day', async () => {
  await createApprovedBabyReport(school);
  await createApprovedBabyReport(school, YESTERDAY);

  const { children } = await readBody(school.parent.get('/home/family'));

  expect(children[0].care.latestBabyReport).toMatchObject({ date: '2027-03-02', totals: { nappyCount: 1 } });
});

it('prints the timeline in the requested language', async () => {
  const reportId = await createApprovedBabyReport(school, { type: 'health', value: { temperature: 37.9 } });

  expect(await readPdfText(school.parent, `/baby-reports/${reportId}/pdf?language=af`)).toContain(
    '07:30 Gesondheid · 37,9 °C',
  );
});

it('refuses to submit a report without entries', async () => {
  const reportId = await createEmptyDraft();

  expect(formatError(await school.teacher.post(`/baby-reports/${reportId}/submit`))).toBe('409 NO_ENTRIES');
});

it('approves a submitted report after the add-on is switched off', async () => {
  const reportId = await createSubmittedBabyReport(school);
  await readBody(school.principal.patch('/school', { babyAddon: false }));

  expect((await school.principal.post(`/baby-reports/${reportId}/approve`)).body.status).toBe('approved');
});

describe('a returned report', () => {
  beforeEach(async () => {
    const reportId = await createSubmittedBabyReport(school);
    await readBody(school.principal.post(`/baby-reports/${reportId}/return`, { reason: 'Add the feeds.' }));
  });

  const listReturnedReports = async () => (await readBody(school.teacher.get('/home/staff'))).care.returnedBabyReports;

  it('is on its author’s Home with the reason', async () => {
    expect(await listReturnedReports()).toMatchObject([{ returnReason: 'Add the feeds.' }]);
  });

  it('leaves Home when the add-on is switched off', async () => {
    await readBody(school.principal.patch('/school', { babyAddon: false }));

    expect(await listReturnedReports()).toEqual([]);
  });
});

describe('a late entry', () => {
  it('reopens a submitted report', async () => {
    const id = await createSubmittedBabyReport(school);

    expect((await addEntry(school)).body.report).toMatchObject({ id, status: 'draft', totals: { nappyCount: 2 } });
  });

  it('does not reopen the report if it is a replay', async () => {
    const clientId = randomUUID();
    await createSubmittedBabyReport(school, { clientId });

    expect((await addEntry(school, { clientId })).body.report.status).toBe('submitted');
  });

  it('starts a new version of an approved report', async () => {
    await createApprovedBabyReport(school);

    expect((await addEntry(school)).body.report).toMatchObject({
      version: 2,
      status: 'draft',
      totals: { nappyCount: 2 },
    });
  });

  it('leaves the parent with the approved version', async () => {
    const id = await createApprovedBabyReport(school);

    await readBody(addEntry(school));

    expect(await listItems(school.parent, '/baby-reports')).toMatchObject([{ id, totals: { nappyCount: 1 } }]);
  });
});

describe('several reports', () => {
  it('are submitted with one notification', async () => {
    const reportIds = [await createBabyDraft(school), await createBabyDraft(school, YESTERDAY)];

    await school.teacher.post('/baby-reports/submit', { reportIds });

    expect((await school.principal.get('/approval-queue')).body.babyReports).toHaveLength(2);
    expect(await listNotificationTypes(school.principal)).toEqual(['baby_report_batch_submitted']);
  });

  it.each([
    ['has no entries', createEmptyDraft],
    ['is approved', createApprovedBabyReport],
  ])('are submitted except for one that %s', async (_description, createReport) => {
    const skippedId = await createReport(school);
    const draftId = await createBabyDraft(school, YESTERDAY);

    const { body } = await school.teacher.post('/baby-reports/submit', { reportIds: [skippedId, draftId] });

    expect(body).toEqual({ completedIds: [draftId], skippedIds: [skippedId] });
  });

  it('are submitted once by concurrent requests', async () => {
    const draftIds = [await createBabyDraft(school), await createBabyDraft(school, YESTERDAY)];

    const results = await Promise.all(
      [draftIds, draftIds.toReversed()].map((reportIds) =>
        readBody(school.teacher.post('/baby-reports/submit', { reportIds })),
      ),
    );

    expect(results.flatMap((result) => result.completedIds).toSorted()).toEqual(draftIds.toSorted());
  });

  it('cannot be submitted without the add-on', async () => {
    const reportIds = [await createBabyDraft(school), await createBabyDraft(school, YESTERDAY)];
    await readBody(school.principal.patch('/school', { babyAddon: false }));

    const response = await school.teacher.post('/baby-reports/submit', { reportIds });

    expect(formatError(response)).toBe('403 BABY_ADDON_REQUIRED');
  });

  it('are approved except for one that is no longer waiting', async () => {
    const submittedId = await createSubmittedBabyReport(school);
    const draftId = await createBabyDraft(school, YESTERDAY);

    const { body } = await school.principal.post('/baby-reports/approve', { reportIds: [draftId, submittedId] });

    expect(body).toEqual({ completedIds: [submittedId], skippedIds: [draftId] });
  });

  it('stay unapproved if one id is unknown', async () => {
    const reportId = await createSubmittedBabyReport(school);

    await school.principal.post('/baby-reports/approve', { reportIds: [reportId, randomUUID()] });

    expect((await school.principal.get(`/baby-reports/${reportId}`)).body.status).toBe('submitted');
  });
});
