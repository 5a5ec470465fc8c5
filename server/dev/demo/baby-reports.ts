import { randomUUID } from 'node:crypto';

import type { BabyEntry } from '../../src/db/tables/baby-reports.ts';
import { getSchoolDate, getSchoolTime, parseSchoolDateTime } from '../../src/lib/school-time.ts';
import { getPhotoIds } from '../../src/modules/baby-reports/entries.ts';
import { insertBabyReport } from '../../src/modules/baby-reports/queries.ts';
import { babyReportDefinition } from '../../src/modules/baby-reports/report-definition.ts';
import { uploadMedia } from '../../src/modules/media/service.ts';
import { setReportsSubmitted } from '../../src/modules/reports/queries.ts';
import { createDraftReport } from '../../src/modules/reports/service.ts';
import { approveReport } from '../../src/modules/reports/workflow.ts';
import type { DevDependencies } from '../dependencies.ts';
import { type DemoChild, getDemoChild, getPastWeekday } from './lookups.ts';
import { renderBlocksPicture } from './pictures.ts';
import type { SeededSchool } from './school.ts';

type EntrySeed = Omit<BabyEntry, 'id'>;

const FULL_DAY: EntrySeed[] = [
  { type: 'mood', time: '07:20', value: { mood: 'happy', note: 'Waved goodbye at the door' } },
  { type: 'feed', time: '07:45', value: { feedType: 'formula', volumeMl: 180, portion: 'all' } },
  { type: 'nappy', time: '08:05', value: { condition: 'wet', note: 'Cream applied' } },
  { type: 'sleep', time: '08:50', value: { endTime: '09:35' } },
  { type: 'nappy', time: '10:30', value: { condition: 'soiled' } },
  { type: 'feed', time: '11:30', value: { feedType: 'solids', portion: 'most', note: 'Butternut and pap' } },
  { type: 'sleep', time: '13:10', value: { endTime: '14:55' } },
  { type: 'nappy', time: '15:00', value: { condition: 'wet' } },
  { type: 'feed', time: '15:15', value: { feedType: 'formula', volumeMl: 150, portion: 'most' } },
];

const HALF_DAY: EntrySeed[] = [
  { type: 'feed', time: '08:10', value: { feedType: 'breast_milk', volumeMl: 120, portion: 'all' } },
  { type: 'nappy', time: '09:00', value: { condition: 'wet' } },
  { type: 'sleep', time: '10:05', value: { endTime: '11:20' } },
  { type: 'mood', time: '11:30', value: { mood: 'playful' } },
  { type: 'feed', time: '11:50', value: { feedType: 'solids', portion: 'all' } },
  { type: 'nappy', time: '12:25', value: { condition: 'soiled' } },
];

const FEVER_NOTE: EntrySeed = {
  type: 'health',
  time: '12:40',
  value: { temperature: 37.9, note: 'Teething. Mom phoned.' },
};

async function seedDraft(
  dependencies: DevDependencies,
  { child, teacher }: DemoChild,
  date: string,
  seeds: EntrySeed[],
): Promise<string> {
  const entries = seeds.map((seed) => ({ ...seed, id: randomUUID() }));
  const { id, schoolId } = await createDraftReport(dependencies, teacher, {
    reportType: 'baby_report',
    childId: child.id,
    mediaIds: getPhotoIds(entries),
  });
  await insertBabyReport(dependencies.database, { id, schoolId, date, entries });
  return id;
}

async function seedSubmittedReport(
  dependencies: DevDependencies,
  baby: DemoChild,
  date: string,
  seeds: EntrySeed[],
): Promise<string> {
  dependencies.clock.setTime(parseSchoolDateTime(date, '16:10'));
  const reportId = await seedDraft(dependencies, baby, date, seeds);
  await setReportsSubmitted(dependencies.database, [reportId], baby.teacher.id, dependencies.clock.getTime());
  return reportId;
}

async function createPhotoEntry(dependencies: DevDependencies, { child, teacher }: DemoChild): Promise<EntrySeed> {
  const { id } = await uploadMedia(
    dependencies,
    teacher,
    { purpose: 'baby_photo', childId: child.id },
    await renderBlocksPicture(),
  );
  return { type: 'photo', time: '15:40', value: { mediaId: id, note: 'A first tower!' } };
}

export async function seedBabyReports(dependencies: DevDependencies, school: SeededSchool, now: Date): Promise<void> {
  const lastDate = getPastWeekday(now, 1);
  const demoParentBaby = getDemoChild(school, 'Zoë');
  const approvedDays = {
    [getPastWeekday(now, 2)]: HALF_DAY,
    [lastDate]: [...FULL_DAY, await createPhotoEntry(dependencies, demoParentBaby)],
  };
  for (const [date, seeds] of Object.entries(approvedDays)) {
    const reportId = await seedSubmittedReport(dependencies, demoParentBaby, date, seeds);
    await approveReport(dependencies, school.principal, babyReportDefinition, reportId);
  }

  const submittedDays = {
    Sipho: FULL_DAY,
    Leah: [...HALF_DAY, FEVER_NOTE],
    Ava: [...FULL_DAY, await createPhotoEntry(dependencies, getDemoChild(school, 'Ava'))],
    Ruan: HALF_DAY,
  };
  for (const [firstName, seeds] of Object.entries(submittedDays)) {
    await seedSubmittedReport(dependencies, getDemoChild(school, firstName), lastDate, seeds);
  }

  dependencies.clock.setTime(now);
  const currentTime = getSchoolTime(now);
  for (const [firstName, seeds] of Object.entries({ Zoë: FULL_DAY, Sipho: FULL_DAY, Ava: HALF_DAY, Lwazi: HALF_DAY })) {
    const pastSeeds = seeds
      .filter((seed) => seed.time <= currentTime)
      .map((seed) => ((seed.value.endTime ?? '') > currentTime ? { ...seed, value: {} } : seed));
    if (pastSeeds.length > 0)
      await seedDraft(dependencies, getDemoChild(school, firstName), getSchoolDate(now), pastSeeds);
  }
}
