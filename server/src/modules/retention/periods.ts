import { addYearsToDate } from '../../lib/school-time.ts';

const RETENTION_YEARS = 3;
const INJURY_RETENTION_AGE = 19;

export function getPurgeDate(completionDate: string): string {
  return addYearsToDate(completionDate, RETENTION_YEARS);
}

/** The record of an injury is never purged before the other records. */
export function getInjuryPurgeDate(completionDate: string, dateOfBirth: string): string {
  const birthday = addYearsToDate(dateOfBirth, INJURY_RETENTION_AGE);
  const purgeDate = getPurgeDate(completionDate);
  return birthday > purgeDate ? birthday : purgeDate;
}
