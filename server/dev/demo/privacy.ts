import { subDays } from 'date-fns';
import { sql } from 'drizzle-orm';

import { addDaysToDate, getSchoolDate } from '../../src/lib/school-time.ts';
import { createChild } from '../../src/modules/children/service.ts';
import { requestDeletion } from '../../src/modules/deletion-requests/service.ts';
import { linkGuardian } from '../../src/modules/guardians/service.ts';
import type { DevDependencies } from '../dependencies.ts';
import { getDemoChild } from './lookups.ts';
import { type SeededSchool, seedUser } from './school.ts';

/** The mother of a child who left the school asks for deletion. */
export async function seedDeletionRequest(
  dependencies: DevDependencies,
  school: SeededSchool,
  now: Date,
): Promise<void> {
  const { principal } = school;
  const { classId, dateOfBirth } = getDemoChild(school, 'Amahle').child;
  const today = getSchoolDate(now);
  dependencies.clock.setTime(subDays(now, 4));
  const child = await createChild(dependencies, principal, {
    classId,
    dateOfBirth,
    firstName: 'Jody',
    lastName: 'Hendricks',
    language: 'en',
    status: 'archived',
    enrolmentDate: addDaysToDate(today, -400),
    leavingDate: addDaysToDate(today, -200),
  });
  const guardian = await seedUser(dependencies, principal, {
    role: 'parent',
    name: 'Carmen Hendricks',
    email: 'carmen@example.com',
    language: 'en',
  });
  await linkGuardian(dependencies, principal, guardian, [child.id], 'mother');
  await requestDeletion(dependencies, guardian);
}

/** The log is in order of insertion, and each seeder sets the clock back. */
export async function sortAuditEntries({ database }: DevDependencies, { principal }: SeededSchool): Promise<void> {
  const columns = sql`school_id, actor_id, action, child_id, ref_id, created_at`;
  await database.execute(sql`
    with entries as (delete from audit_entries where school_id = ${principal.schoolId} returning *)
    insert into audit_entries (${columns}) select ${columns} from entries order by created_at, sequence_number`);
}
