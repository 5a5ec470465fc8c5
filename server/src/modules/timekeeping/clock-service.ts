import { subSeconds } from 'date-fns/subSeconds';

import type { ClockEventRow } from '../../db/tables/clock-events.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { type Employee, lockEmployee } from '../staff/profile-queries.ts';
import { getEventType } from './pairing.ts';
import { insertClockEvent, selectClockEvents } from './queries.ts';
import type { ClockEventType } from './schemas.ts';

const REPEAT_WINDOW_SECONDS = 60;

/** Clocks `employee` in or out. A repeat within the window returns the earlier event and stores nothing. */
export function recordClockEvent(
  dependencies: Dependencies,
  employee: Employee,
  method: ClockEventRow['method'],
): Promise<{ eventType: ClockEventType; occurredAt: Date }> {
  return runInTransaction(dependencies, async ({ database, clock }) => {
    await lockEmployee(database, employee.schoolId, employee.id);
    const now = clock.getTime();
    const today = getSchoolDate(now);
    const windowStart = subSeconds(now, REPEAT_WINDOW_SECONDS);
    const events = await selectClockEvents(database, employee, {
      startDate: getSchoolDate(windowStart),
      endDate: today,
    });

    const { date, occurredAt } =
      events.findLast((event) => windowStart < event.occurredAt && event.occurredAt <= now) ??
      (await insertClockEvent(database, employee, { date: today, occurredAt: now, method }));
    const earlierEvents = events.filter((event) => event.date === date && event.occurredAt < occurredAt);
    return { eventType: getEventType(earlierEvents.length), occurredAt };
  });
}
