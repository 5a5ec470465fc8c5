import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { formatError, listItems, readBody } from '../../support/api-client.ts';
import { addEntry, buildEntryWrite, createBabySchool } from '../../support/baby-reports.ts';

let school;
beforeEach(async () => {
  school = await createBabySchool();
});

const listReportsOfDay = () => listItems(school.teacher, '/baby-days/2027-03-02');

async function computeTotals(entries) {
  for (const entry of entries) await readBody(addEntry(school, entry));
  return (await listReportsOfDay())[0].totals;
}

it('refuses a sleep that ends before it starts, and saves nothing', async () => {
  const response = await addEntry(school, { type: 'sleep', time: '13:00', value: { endTime: '12:30' } });

  expect(response.body.details.fields).toEqual([{ path: 'value.endTime', code: 'time_order' }]);
  expect(await listReportsOfDay()).toEqual([]);
});

it('stores one entry for a feed that is sent twice concurrently', async () => {
  const feed = { clientId: randomUUID(), type: 'feed', value: { feedType: 'formula', volumeMl: 120 } };

  await Promise.all([1, 2].map(() => readBody(addEntry(school, feed))));

  expect(await listReportsOfDay()).toMatchObject([{ entries: [{ id: feed.clientId }] }]);
});

it('puts the concurrent entries of two phones in one report, in order of time', async () => {
  await Promise.all([
    addEntry(school, { time: '07:50' }),
    addEntry({ ...school, teacher: school.principal }, { time: '07:10' }),
  ]);

  expect(await listReportsOfDay()).toMatchObject([{ entries: [{ time: '07:10' }, { time: '07:50' }] }]);
});

it('reads a temperature with a decimal comma', async () => {
  expect((await computeTotals([{ type: 'health', value: { temperature: '37,9' } }])).maxTemperature).toBe(37.9);
});

it.each([
  [{ type: 'health', value: { temperature: '379' } }, 'value.temperature', 'invalid_temperature'],
  [{ type: 'health', value: {} }, 'value.note', 'required'],
  [{ type: 'feed', value: { volumeMl: -5 } }, 'value.volumeMl', 'invalid_volume'],
  [{ value: {} }, 'value.condition', 'required'],
  [{ value: { condition: 'wet', mediaId: randomUUID() } }, 'value.mediaId', 'invalid'],
  [{ date: '2027-03-03' }, 'date', 'date_in_future'],
])('names the invalid field (%#)', async (entry, path, code) => {
  expect((await addEntry(school, entry)).body.details.fields).toEqual([{ path, code }]);
});

it('counts the overlap of two sleeps once', async () => {
  const totals = await computeTotals([
    { type: 'sleep', time: '06:00', value: { endTime: '07:00' } },
    { type: 'sleep', time: '06:30', value: { endTime: '07:15' } },
  ]);

  expect(totals.sleepMinutes).toBe(75);
});

it('counts neither water nor a refused bottle as milk', async () => {
  const totals = await computeTotals([
    { type: 'feed', value: { feedType: 'formula', volumeMl: 180 } },
    { type: 'feed', value: { feedType: 'formula', volumeMl: 90, portion: 'none' } },
    { type: 'feed', value: { feedType: 'water', volumeMl: 50 } },
  ]);

  expect(totals.milkVolumeMl).toBe(180);
});

it('ends a sleep through an edit', async () => {
  const clientId = randomUUID();
  await addEntry(school, { clientId, type: 'sleep', time: '07:00', value: {} });

  const { body } = await school.teacher.put(`/baby-reports/entries/${clientId}`, {
    ...buildEntryWrite(school.childId),
    time: '07:00',
    value: { endTime: '07:40' },
  });

  expect(body.report.totals.sleepMinutes).toBe(40);
});

it('lets two phones delete the same entry', async () => {
  const clientId = randomUUID();
  await addEntry(school, { clientId });
  const deleteEntry = () =>
    school.teacher.delete(`/baby-reports/entries/${clientId}`).query(buildEntryWrite(school.childId));

  const responses = await Promise.all([deleteEntry(), deleteEntry()]);

  expect(responses.map(({ body }) => body.report.entries)).toEqual([[], []]);
});

it('needs the add-on', async () => {
  await school.principal.patch('/school', { babyAddon: false });

  expect(formatError(await addEntry(school))).toBe('403 BABY_ADDON_REQUIRED');
});

it('needs a baby class', async () => {
  await school.principal.patch(`/classes/${school.classId}`, { isBaby: false });

  expect(formatError(await addEntry(school))).toBe('409 NOT_BABY_CLASS');
});

it('works on Standard', async () => {
  await readBody(school.principal.patch('/school', { plan: 'standard' }));

  expect((await addEntry(school)).status).toBe(200);
});
