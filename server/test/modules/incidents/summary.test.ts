import { beforeAll, expect, it } from 'vitest';

import { listItems, readBody } from '../../support/api-client.ts';
import { readPdfText } from '../../support/files.ts';
import {
  acknowledgeIncident,
  createApprovedIncident,
  createFilledIncident,
  createSubmittedIncident,
  MINOR_FALL,
  publishIncident,
} from '../../support/incidents.ts';
import { createTestSchool } from '../../support/school.ts';

let school;
let summary;

// March has a signed bite, a corrected fall and a draft. February has a submitted fall.
beforeAll(async () => {
  school = await createTestSchool();
  const biteId = await createApprovedIncident(school, {
    timeAndLocation: { date: '2027-03-01', time: '12:00', location: 'classroom' },
    classification: { ...MINOR_FALL.classification, type: 'bite' },
  });
  await acknowledgeIncident(school, biteId);
  const correction = await readBody(school.teacher.post(`/incidents/${await createApprovedIncident(school)}/revise`));
  await publishIncident(school, correction.id);
  await createFilledIncident(school);
  await createSubmittedIncident(school, { timeAndLocation: { ...MINOR_FALL.timeAndLocation, date: '2027-02-28' } });
  summary = await readBody(school.principal.get('/incident-summaries/2027-03'));
});

it('counts each reported incident once, in the month in which it occurred', () => {
  expect(summary.trend.slice(-2)).toEqual([
    { month: '2027-02', incidentCount: 1 },
    { month: '2027-03', incidentCount: 2 },
  ]);
});

it.each([
  ['type', { bite: 1, fall: 1 }],
  ['severity', { minor: 2, medical_care: 0, serious: 0 }],
  ['location', { classroom: 1, playground: 1 }],
  ['class', { Sunbirds: 2 }],
  ['timeOfDay', { early: 1, morning: 0, midday: 1, late: 0 }],
])('counts by %s', (dimension, expectedCounts) => {
  const { rows } = summary.breakdowns.find((breakdown) => breakdown.dimension === dimension);

  expect(Object.fromEntries(rows.map((row) => [row.key, row.incidentCount]))).toEqual(expectedCounts);
});

it('counts by acknowledgement status', () => {
  expect(Object.fromEntries(summary.stages.map((row) => [row.stage, row.incidentCount]))).toEqual({
    acknowledged: 1,
    unsigned: 1,
    submitted: 0,
  });
});

it('prints each incident with its status in the requested language', async () => {
  expect(await readPdfText(school.principal, '/incident-summaries/2027-03/pdf?language=af')).toContain(
    'Byt · Gering · Deur ’n ouer geteken',
  );
});

it('prints a month without incidents', async () => {
  expect(await readPdfText(school.principal, '/incident-summaries/2000-01/pdf')).toContain('0 incidents');
});

it.each([
  ['', 4],
  ['type=bite', 1],
  ['severity=serious', 0],
  ['stage=draft', 1],
  ['version=published', 2],
])('lists for the filter "%s" %i incidents', async (query, expectedCount) => {
  expect(await listItems(school.principal, `/incidents?${query}`)).toHaveLength(expectedCount);
});
