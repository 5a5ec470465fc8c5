import { formatISO, parseISO, subBusinessDays } from 'date-fns';

import type { CurrentUser } from '../../src/http/authentication.ts';
import { getSchoolDate } from '../../src/lib/school-time.ts';
import type { Child } from '../../src/modules/children/queries.ts';
import type { SeededSchool } from './school.ts';

export interface DemoChild {
  child: Child;
  teacher: CurrentUser;
  guardian: CurrentUser;
}

export function getDemoChild({ classes, families }: SeededSchool, firstName: string): DemoChild {
  for (const { guardian, children } of families) {
    const child = children.find((candidate) => candidate.firstName === firstName);
    const teacher = classes.find(({ id }) => id === child?.classId)?.teachers[0];
    if (child && teacher) return { child, teacher, guardian };
  }
  throw new Error(`The demo school has no child with firstName=${firstName}`);
}

export function getPastWeekday(now: Date, weekdayCount: number): string {
  return formatISO(subBusinessDays(parseISO(getSchoolDate(now)), weekdayCount), { representation: 'date' });
}
