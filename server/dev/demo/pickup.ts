import { addMinutes, subDays } from 'date-fns';

import { addDaysToDate, getSchoolDate, parseSchoolDateTime } from '../../src/lib/school-time.ts';
import { selectPeriodRows } from '../../src/modules/attendance/period-query.ts';
import { uploadMedia } from '../../src/modules/media/service.ts';
import { type Person, selectPeopleOfChild } from '../../src/modules/pickup-people/queries.ts';
import type { NewPerson } from '../../src/modules/pickup-people/schemas.ts';
import { createPerson } from '../../src/modules/pickup-people/service.ts';
import { scanPickupCode } from '../../src/modules/pickups/scan-service.ts';
import type { DevDependencies } from '../dependencies.ts';
import { getDemoChild } from './lookups.ts';
import { renderPortrait } from './pictures.ts';
import type { SeededSchool } from './school.ts';

const FIRST_PICKUP_TIME = '12:32';
const PICKUP_COUNT = 8;
const PICKUP_INTERVAL_MINUTES = 7;

const PEOPLE: { childName: string; person: NewPerson; portraitColors?: Parameters<typeof renderPortrait> }[] = [
  {
    childName: 'Carli',
    person: { name: 'Hester Botha', relation: 'grandparent', phone: '+27835550101', idNumber: '5804120123088' },
    portraitColors: ['#F6D3B8', '#C9CED8', '#FFF0CF'],
  },
  { childName: 'Carli', person: { name: 'Vusi Mthembu', relation: 'driver', phone: '+27835550102', isActive: false } },
  { childName: 'Zoë', person: { name: 'Precious Moyo', relation: 'nanny', phone: '+27835550103' } },
  {
    childName: 'Amahle',
    person: { name: 'Thoko Zulu', relation: 'grandparent', phone: '+27835550104', idNumber: 'A04823082' },
  },
  {
    childName: 'Ben',
    person: { name: 'Kavitha Govender', relation: 'aunt_or_uncle', phone: '+27835550105' },
    portraitColors: ['#C68B5E', '#2B1D16', '#DDF4E8'],
  },
];

function getPickupTime(date: string, index: number): Date {
  return addMinutes(parseSchoolDateTime(date, FIRST_PICKUP_TIME), index * PICKUP_INTERVAL_MINUTES);
}

/**
 * Carli and the other half-day children go home, and a deactivated driver is refused. This happens before the date of
 * the latest register, which shows a morning.
 */
async function seedPickupLog(dependencies: DevDependencies, school: SeededSchool, today: string): Promise<void> {
  const { database, clock } = dependencies;
  const { child, teacher } = getDemoChild(school, 'Carli');
  const { schoolId, classId } = child;
  const { marks } = await selectPeriodRows(database, {
    schoolId,
    classId,
    startDate: addDaysToDate(today, -45),
    endDate: today,
  });
  const earlierDates = [...new Set(marks.map((mark) => mark.date))].sort().slice(0, -1);
  const listPresentIds = (date: string): string[] =>
    marks.filter((mark) => mark.date === date && mark.status !== 'absent').map((mark) => mark.childId);
  const date = earlierDates.findLast((candidate) => listPresentIds(candidate).includes(child.id));
  if (!date) return;

  const childIds = [...new Set([child.id, ...listPresentIds(date)])].slice(0, PICKUP_COUNT);
  const people: (Person | undefined)[] = [];
  for (const childId of childIds) {
    people.push((await selectPeopleOfChild(database, childId)).findLast((person) => person.isActive));
  }
  people.push((await selectPeopleOfChild(database, child.id)).find((person) => !person.isActive));
  for (const [index, person] of people.entries()) {
    clock.setTime(getPickupTime(date, index));
    if (person) await scanPickupCode(dependencies, teacher, person.qrToken);
  }
}

export async function seedPickups(dependencies: DevDependencies, school: SeededSchool, now: Date): Promise<void> {
  dependencies.clock.setTime(subDays(now, 60));
  for (const { childName, person, portraitColors } of PEOPLE) {
    const { child, guardian } = getDemoChild(school, childName);
    const portrait = portraitColors && (await renderPortrait(...portraitColors));
    const photo =
      portrait && (await uploadMedia(dependencies, guardian, { purpose: 'pickup_photo', childId: child.id }, portrait));
    await createPerson(dependencies, guardian, child.id, { ...person, photoMediaId: photo?.id });
  }
  await seedPickupLog(dependencies, school, getSchoolDate(now));
}
