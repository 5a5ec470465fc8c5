import { sql } from 'drizzle-orm';

import { isAnyOf } from '../../src/db/expressions.ts';
import { children } from '../../src/db/tables/children.ts';
import {
  addDaysToDate,
  getSchoolDate,
  getYearOfDate,
  parseSchoolDateTime,
  SCHOOL_TIME_ZONE_NAME,
} from '../../src/lib/school-time.ts';
import { reportAbsence } from '../../src/modules/attendance/absence-report-service.ts';
import { listSchoolDays } from '../../src/modules/calendar/school-days.ts';
import { createClosure, loadSchoolCalendar } from '../../src/modules/calendar/service.ts';
import { updateSchoolRow } from '../../src/modules/schools/queries.ts';
import type { DevDependencies } from '../dependencies.ts';
import type { SeededSchool } from './school.ts';

const LAST_ARRIVAL_TIME = '08:40';
const UNMARKED_NAMES = ['Chloë', 'Dylan', 'Kagiso', 'Mpho', 'Tumi'];
const REPORTED_NAME = 'Bongani';

/** One statement, as the service would take seconds for this history. A hash of name and date chooses each mark. */
async function insertMarks(
  { database }: DevDependencies,
  userId: string,
  childIds: string[],
  dates: string[],
): Promise<void> {
  await database.execute(sql`
    insert into attendance_marks (school_id, child_id, class_id, date, status, time, reason, marked_by, client_id, marked_at)
    select school_id, id, class_id, date, mark.status,
      case when mark.status <> 'absent' then to_char(arrival, 'HH24:MI') end,
      case when mark.status = 'absent' and score % 2 = 1 then 'sick' end,
      case when score > 0 then ${userId}::uuid end,
      case when score > 0 then gen_random_uuid() end,
      (date + arrival) at time zone ${SCHOOL_TIME_ZONE_NAME}
    from children, unnest(${sql.param(dates)}::date[]) as date,
      lateral (select abs(hashtext(first_name || date) % 100) as score,
        2 + abs(hashtext(first_name) % 8) + abs(hashtext(to_char(date, 'MM')) % 9) as absence_percentage) as sample,
      lateral (select
        case when score < absence_percentage then 'absent' when score > 93 then 'late' else 'present' end as status,
        time '07:00' + score * case when score > 93 then interval '1 minute' else interval '40 seconds' end as arrival) as mark
    where ${isAnyOf(children.id, childIds)}`);
}

/** Marks every school day since the school was created. The latest one has one unfinished register. */
export async function seedAttendance(
  dependencies: DevDependencies,
  { principal, families }: SeededSchool,
  now: Date,
): Promise<void> {
  const { school } = principal;
  const today = getSchoolDate(now);
  const year = getYearOfDate(today);
  await createClosure(dependencies, principal, {
    type: 'closure',
    name: 'December holidays',
    startDate: `${year}-12-17`,
    endDate: `${year}-12-31`,
  });

  const calendar = await loadSchoolCalendar(dependencies, school);
  const endDate = now < parseSchoolDateTime(today, LAST_ARRIVAL_TIME) ? addDaysToDate(today, -1) : today;
  const dates = listSchoolDays(calendar, { startDate: getSchoolDate(school.createdAt), endDate });
  const latestDate = dates.pop() ?? endDate;
  const allChildren = families.flatMap((family) => family.children);
  const markedChildren = allChildren.filter(({ firstName }) => ![...UNMARKED_NAMES, REPORTED_NAME].includes(firstName));
  await insertMarks(
    dependencies,
    principal.id,
    allChildren.map(({ id }) => id),
    dates,
  );
  await insertMarks(
    dependencies,
    principal.id,
    markedChildren.map(({ id }) => id),
    [latestDate],
  );
  // Keeps the job from completing the unfinished register.
  await updateSchoolRow(dependencies.database, school.id, { autoAbsentDate: latestDate });

  dependencies.clock.setTime(parseSchoolDateTime(latestDate, '06:45'));
  for (const family of families) {
    const child = family.children.find(({ firstName }) => firstName === REPORTED_NAME);
    if (!child) continue;
    await reportAbsence(dependencies, family.guardian, child.id, {
      startDate: latestDate,
      reason: 'sick',
      note: 'A fever since last night.',
    });
  }
}
