import { addMinutes } from 'date-fns/addMinutes';

import type { SchoolRow } from '../../db/tables/schools.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import { getSchoolDate, getSchoolTime } from '../../lib/school-time.ts';
import { filterOpenSchools } from '../calendar/service.ts';
import { hasProfessionalFeatures } from '../plans/plan.ts';
import {
  claimSchoolsPastCutoff,
  insertAutomaticMarks,
  selectSchoolsByCutoff,
  selectUnfinishedClasses,
  selectUnreportedAbsences,
} from './auto-absent-queries.ts';
import { notifyOfAutomaticMarks, notifyOfUnfinishedRegisters } from './notifications.ts';

const REMINDER_LEAD_MINUTES = 15;

/** Bounds how long one transaction holds the schools' row locks. */
const SCHOOL_BATCH_SIZE = 50;

async function listEligibleSchoolIds(dependencies: Dependencies, schools: SchoolRow[], now: Date): Promise<string[]> {
  const professionalSchools = schools.filter((school) => !school.erasureDate && hasProfessionalFeatures(school, now));
  const openSchools = await filterOpenSchools(dependencies, professionalSchools, getSchoolDate(now));
  return openSchools.map((school) => school.id);
}

async function sendRegisterReminders(transaction: Dependencies, now: Date): Promise<void> {
  const { database } = transaction;
  const date = getSchoolDate(now);
  const endTime = getSchoolTime(addMinutes(now, REMINDER_LEAD_MINUTES));
  const schools = await selectSchoolsByCutoff(database, getSchoolTime(now), endTime);
  if (schools.length === 0) return;
  const schoolIds = await listEligibleSchoolIds(transaction, schools, now);
  await notifyOfUnfinishedRegisters(transaction, await selectUnfinishedClasses(database, schoolIds, date), date);
}

/**
 * Returns whether any school was due. A school that is closed or on Standard is claimed too, so an upgrade or a
 * calendar change in the afternoon does not report every child as absent.
 */
async function processSchoolBatch(transaction: Dependencies, now: Date): Promise<boolean> {
  const { database } = transaction;
  const date = getSchoolDate(now);
  const schools = await claimSchoolsPastCutoff(database, { date, time: getSchoolTime(now), limit: SCHOOL_BATCH_SIZE });
  if (schools.length === 0) return false;
  const schoolIds = await listEligibleSchoolIds(transaction, schools, now);
  const childIds = await insertAutomaticMarks(database, schoolIds, date, now);
  await notifyOfAutomaticMarks(transaction, await selectUnreportedAbsences(database, childIds, date), date);
  return true;
}

/** Reminds teachers before each school's cut-off, and after it marks the unmarked children absent, once a day. */
export async function processAbsenceCutoffs(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.getTime();
  await runInTransaction(dependencies, (transaction) => sendRegisterReminders(transaction, now));
  let hasDueSchools = true;
  while (hasDueSchools) {
    hasDueSchools = await runInTransaction(dependencies, (transaction) => processSchoolBatch(transaction, now));
  }
}
