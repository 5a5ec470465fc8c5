import { subDays } from 'date-fns';
import { sql } from 'drizzle-orm';

import { selectActiveAccounts } from '../../src/modules/accounts/queries.ts';
import type { DevDependencies } from '../dependencies.ts';
import { seedAssessments } from './assessments.ts';
import { seedAttendance } from './attendance.ts';
import { seedBabyReports } from './baby-reports.ts';
import { seedUninvitedGuardians } from './class-lists.ts';
import { seedPhotoConsents } from './consents.ts';
import { seedEmergencyDetails } from './emergency.ts';
import { seedIncidents } from './incidents.ts';
import { seedOpenInvites } from './invites.ts';
import { seedLearningRecords } from './learning.ts';
import { DEMO_CLASSES, PRINCIPAL_EMAIL } from './people.ts';
import { seedPickups } from './pickup.ts';
import { seedDeletionRequest, sortAuditEntries } from './privacy.ts';
import { type SeededSchool, seedSchool } from './school.ts';
import { seedStaff } from './staff.ts';

const HISTORY_DAYS = 170;

/** Each adds one feature's records. It starts with the clock at `now`, and may set the clock back. */
const FEATURE_SEEDERS: ((dependencies: DevDependencies, school: SeededSchool, now: Date) => Promise<void>)[] = [
  seedOpenInvites,
  seedUninvitedGuardians,
  seedAttendance,
  seedLearningRecords,
  seedAssessments,
  seedPhotoConsents,
  seedIncidents,
  seedBabyReports,
  seedStaff,
  seedEmergencyDetails,
  seedPickups,
  seedDeletionRequest,
];

export async function seedDemoSchoolIfMissing(dependencies: DevDependencies): Promise<void> {
  if ((await selectActiveAccounts(dependencies.database, PRINCIPAL_EMAIL)).length > 0) return;
  const { clock } = dependencies;
  const now = clock.getTime();
  await dependencies.database.transaction(async (database) => {
    const transaction = { ...dependencies, database };
    clock.setTime(subDays(now, HISTORY_DAYS));
    const school = await seedSchool(transaction, DEMO_CLASSES, now);
    for (const seedFeature of FEATURE_SEEDERS) {
      clock.setTime(now);
      await seedFeature(transaction, school, now);
    }
    await sortAuditEntries(transaction, school);
    // The seeded history sends no e-mail.
    await database.execute(sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`);
  });
  clock.setTime(null);
}
