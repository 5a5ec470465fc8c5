import { randomUUID } from 'node:crypto';

import { addDaysToDate } from '../../src/lib/school-time.ts';
import {
  buildEntry,
  buildEntryWrite,
  createApprovedBabyReport,
  createBabyDraft,
  createSubmittedBabyReport,
  enableBabyReports,
} from '../support/baby-reports.ts';

let usedDateCount = 0;

/** A child has one report per date, so each example takes a date of its own. */
function defineExample(createRequest) {
  return async (school) => {
    await enableBabyReports(school);
    usedDateCount += 1;
    return createRequest(school, addDaysToDate('2027-03-02', -usedDateCount));
  };
}

function defineReportExample(createReport, body?) {
  return defineExample(async (school, date) => ({
    params: { reportId: await createReport(school, { date }), pageNumber: 1 },
    body,
  }));
}

function defineBatchExample(createReport) {
  return defineExample(async (school, date) => ({ body: { reportIds: [await createReport(school, { date })] } }));
}

function defineEntryExample(createRequest) {
  return defineExample(async (school, date) => {
    const entryId = randomUUID();
    await createBabyDraft(school, { date, clientId: entryId });
    return { params: { entryId }, ...createRequest(buildEntryWrite(school.childId, date)) };
  });
}

export default {
  listBabyReports: () => ({}),
  listBabyReportsOfDay: () => ({ params: { date: '2027-03-01' } }),
  addBabyEntry: defineExample(({ childId }, date) => ({ body: buildEntry(childId, { date }) })),
  replaceBabyEntry: defineEntryExample((write) => ({ body: { ...write, time: '07:40', value: { condition: 'dry' } } })),
  deleteBabyEntry: defineEntryExample((write) => ({ query: write })),
  submitBabyReports: defineBatchExample(createBabyDraft),
  approveBabyReports: defineBatchExample(createSubmittedBabyReport),
  getBabyReport: defineReportExample(createApprovedBabyReport),
  discardBabyReport: defineReportExample(createBabyDraft),
  submitBabyReport: defineReportExample(createBabyDraft),
  approveBabyReport: defineReportExample(createSubmittedBabyReport),
  returnBabyReport: defineReportExample(createSubmittedBabyReport, { reason: 'Add the lunch.' }),
  reviseBabyReport: defineReportExample(createApprovedBabyReport),
  getBabyReportDocument: defineReportExample(createApprovedBabyReport),
  getBabyReportPdf: defineReportExample(createApprovedBabyReport),
  getBabyReportPage: defineReportExample(createApprovedBabyReport),
};
