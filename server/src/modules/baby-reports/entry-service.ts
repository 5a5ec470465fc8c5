import { isDeepStrictEqual } from 'node:util';

import { claimClientId } from '../../db/idempotence.ts';
import type { BabyEntry } from '../../db/tables/baby-reports.ts';
import type { ReportRow } from '../../db/tables/reports.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, FieldError, NotFoundError } from '../../http/errors.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { assertPhotoConsent } from '../children/photos.ts';
import { type Child, lockChildRows } from '../children/queries.ts';
import { getChild } from '../children/service.ts';
import { createDraftReport } from '../reports/service.ts';
import { reopenReport, reviseReport } from '../reports/workflow.ts';
import { validateEntry } from './entries.ts';
import { assertBabyReportsEnabled } from './permissions.ts';
import { findLatestVersion, insertBabyReport, lockVersions } from './queries.ts';
import { babyReportDefinition } from './report-definition.ts';
import type { EntryChange, EntryResult, EntryWrite, NewEntry } from './schemas.ts';
import { presentBabyReport, setEntries } from './service.ts';

type EntriesUpdate = (entries: BabyEntry[], child: Child) => BabyEntry[];

function validateDate({ id, dateOfBirth, leavingDate }: Child, date: string, today: string): void {
  if (date > today) throw new FieldError('date', 'date_in_future', `date=${date} is after today=${today}`);
  if (date < dateOfBirth) throw new FieldError('date', 'date_before_birth', `date=${date} is before dateOfBirth`);
  if (leavingDate && date > leavingDate) throw new ApiError('CHILD_ARCHIVED', `childId=${id} left before date=${date}`);
}

/** Returns the version that takes a change. A submitted report is reopened, and an approved one gets a new version. */
async function openEditableVersion(
  transaction: Dependencies,
  user: CurrentUser,
  { childId, date }: EntryWrite,
  latestVersion: ReportRow | undefined,
): Promise<ReportRow> {
  if (latestVersion?.status === 'submitted') return reopenReport(transaction, latestVersion);
  if (latestVersion?.status === 'approved')
    return reviseReport(transaction, user, babyReportDefinition, latestVersion.id);
  if (latestVersion) return latestVersion;
  const report = await createDraftReport(transaction, user, { reportType: 'baby_report', childId });
  await insertBabyReport(transaction.database, { id: report.id, schoolId: user.schoolId, date });
  return report;
}

async function saveEntries(
  transaction: Dependencies,
  user: CurrentUser,
  child: Child,
  write: EntryWrite,
  update: EntriesUpdate,
): Promise<void> {
  const { database, clock } = transaction;
  assertBabyReportsEnabled(user.school, child);
  validateDate(child, write.date, getSchoolDate(clock.getTime()));
  // The child's lock keeps two phones from each creating the day's report.
  await lockChildRows(database, [child.id]);
  await lockVersions(database, user.schoolId, child.id, write.date);
  const latestVersion = await findLatestVersion(database, user, child.id, write.date);
  const storedEntries = latestVersion?.entries ?? [];
  const entries = update(storedEntries, child).toSorted((first, second) => first.time.localeCompare(second.time));
  if (isDeepStrictEqual(entries, storedEntries)) return;

  const report = await openEditableVersion(transaction, user, write, latestVersion);
  await setEntries(transaction, user, report, entries);
}

/** Applies an outbox write to the child's report for that date. A replayed `clientId` only returns the report. */
function updateEntriesOnce(
  dependencies: Dependencies,
  user: CurrentUser,
  write: EntryWrite,
  update: EntriesUpdate,
): Promise<EntryResult> {
  return runInTransaction(dependencies, async (transaction) => {
    const { database } = transaction;
    const child = await getChild(transaction, user, write.childId);
    if (await claimClientId(database, user.schoolId, write.clientId)) {
      await saveEntries(transaction, user, child, write, update);
    }
    const report = await findLatestVersion(database, user, child.id, write.date);
    if (!report) throw new NotFoundError('date', write.date);
    return { reportId: report.id, report: presentBabyReport(transaction, user, report) };
  });
}

function checkEntry(entry: BabyEntry, child: Child): BabyEntry {
  if (entry.type === 'photo') assertPhotoConsent(child);
  validateEntry(entry);
  return entry;
}

export function addEntry(
  dependencies: Dependencies,
  user: CurrentUser,
  { type, time, value, ...write }: NewEntry,
): Promise<EntryResult> {
  return updateEntriesOnce(dependencies, user, write, (entries, child) => [
    ...entries,
    checkEntry({ id: write.clientId, type, time, value }, child),
  ]);
}

export function replaceEntry(
  dependencies: Dependencies,
  user: CurrentUser,
  entryId: string,
  { time, value, ...write }: EntryChange,
): Promise<EntryResult> {
  return updateEntriesOnce(dependencies, user, write, (entries, child) => {
    if (!entries.some((entry) => entry.id === entryId)) throw new NotFoundError('entryId', entryId);
    return entries.map((entry) => (entry.id === entryId ? checkEntry({ ...entry, time, value }, child) : entry));
  });
}

/** Succeeds also if another phone has deleted the entry. */
export function deleteEntry(
  dependencies: Dependencies,
  user: CurrentUser,
  entryId: string,
  write: EntryWrite,
): Promise<EntryResult> {
  return updateEntriesOnce(dependencies, user, write, (entries) => entries.filter((entry) => entry.id !== entryId));
}
