import { buffer } from 'node:stream/consumers';

import { eq, getTableName } from 'drizzle-orm';

import { absenceReports, attendanceMarks } from '../../db/tables/attendance.ts';
import type { ChildRow } from '../../db/tables/children.ts';
import { clockCorrections, clockEvents } from '../../db/tables/clock-events.ts';
import type { NewRetainedFile } from '../../db/tables/deletions.ts';
import type { IncidentRow } from '../../db/tables/incidents.ts';
import { reportPdfs, type ReportRow } from '../../db/tables/reports.ts';
import { staffProfiles } from '../../db/tables/staff.ts';
import type { UserRow } from '../../db/tables/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatFullName } from '../../lib/names.ts';
import { buildMediaFileName, buildPdfFileName, shortenId } from '../exports/file-names.ts';
import { selectLatestPdfs } from '../exports/queries.ts';
import { generateTableCsv } from '../exports/table-csv.ts';
import { defineSelection, type TableSelection } from '../exports/table-selection.ts';
import { selectGuardiansOfChildren } from '../guardians/queries.ts';
import { selectMedia } from '../media/queries.ts';
import { getInjuryPurgeDate, getPurgeDate } from './periods.ts';
import { insertRetainedFiles, selectAllIncidents } from './queries.ts';

export interface Completion {
  schoolId: string;
  requestId: string;
  completionDate: string;
}

type SavedFile = Pick<NewRetainedFile, 'fileName' | 'storageKey'>;

/** Saves each selection that has rows as a CSV file. */
async function saveTables(
  { database, mediaStore }: Dependencies,
  subject: { id: string; schoolId: string; name: string },
  selections: TableSelection[],
): Promise<SavedFile[]> {
  const files: SavedFile[] = [];
  for (const selection of selections) {
    if ((await database.$count(selection.table, selection.condition)) === 0) continue;
    const content = await buffer(generateTableCsv(database, selection, new Map([[subject.id, subject.name]])));
    files.push({
      fileName: `${getTableName(selection.table)} ${shortenId(subject.id)}.csv`,
      storageKey: await mediaStore.saveFile(subject.schoolId, content),
    });
  }
  return files;
}

/** Saves the form, which is all that a draft has, and copies the PDFs and images, whose originals are about to be deleted. */
async function saveIncident(
  { database, mediaStore, logger }: Dependencies,
  report: ReportRow,
  incident: IncidentRow,
): Promise<SavedFile[]> {
  const { id, schoolId, status, version, createdAt, approvedAt, mediaIds } = report;
  const saveFile = async (fileName: string, content: Buffer): Promise<SavedFile> => ({
    fileName: `${shortenId(id)}/${fileName}`,
    storageKey: await mediaStore.saveFile(schoolId, content),
  });
  const form = JSON.stringify({ status, version, createdAt, approvedAt, ...incident }, null, 2);
  const files = [await saveFile('form.json', Buffer.from(form))];
  const pdfs = await selectLatestPdfs(database, eq(reportPdfs.reportId, id));
  const images = await selectMedia(database, schoolId, mediaIds);
  const originals = [
    ...pdfs.map((pdf) => ({ ...pdf, fileName: buildPdfFileName(pdf) })),
    ...images.map((image) => ({ ...image, fileName: buildMediaFileName(image) })),
  ];
  for (const { fileName, storageKey } of originals) {
    // A lost file must not block the deletion forever.
    const content = await mediaStore.openFile(storageKey);
    if (content) files.push(await saveFile(fileName, await buffer(content)));
    else logger.warn({ storageKey }, 'Retention skipped a missing file');
  }
  return files;
}

function hasInjury({ bodyPoints, sections: { injuries } }: IncidentRow): boolean {
  return bodyPoints.length > 0 || injuries?.hasHeadKnock === true || injuries?.hasLostConsciousness === true;
}

export async function retainChildRecords(
  transaction: Dependencies,
  { completionDate, ...request }: Completion,
  child: ChildRow,
): Promise<void> {
  const { database } = transaction;
  const subjectName = formatFullName(child);
  const record = { ...request, subjectName, purgeDate: getPurgeDate(completionDate) };
  const attendanceFiles = await saveTables(transaction, { ...child, name: subjectName }, [
    defineSelection(attendanceMarks, eq(attendanceMarks.childId, child.id)),
    defineSelection(absenceReports, eq(absenceReports.childId, child.id)),
  ]);
  const rows = attendanceFiles.map((file): NewRetainedFile => ({ ...record, ...file, category: 'attendance' }));

  const guardians = await selectGuardiansOfChildren(database, [child.id]);
  for (const { report, incident } of await selectAllIncidents(database, child.id)) {
    const incidentRecord = {
      ...record,
      category: 'incidents' as const,
      reportId: report.id,
      excludedUserIds: report.isRestricted ? guardians.map((guardian) => guardian.id) : [],
      purgeDate: hasInjury(incident) ? getInjuryPurgeDate(completionDate, child.dateOfBirth) : record.purgeDate,
    };
    const files = await saveIncident(transaction, report, incident);
    rows.push(...files.map((file) => ({ ...incidentRecord, ...file })));
  }
  await insertRetainedFiles(database, rows);
}

/** Returns whether `user` had any hours. The staff profile is kept with them, for its employee number. */
export async function retainStaffHours(
  transaction: Dependencies,
  { completionDate, ...request }: Completion,
  user: UserRow,
): Promise<boolean> {
  const hoursFiles = await saveTables(transaction, user, [
    defineSelection(clockEvents, eq(clockEvents.userId, user.id)),
    defineSelection(clockCorrections, eq(clockCorrections.userId, user.id)),
  ]);
  if (hoursFiles.length === 0) return false;
  const profileFiles = await saveTables(transaction, user, [
    defineSelection(staffProfiles, eq(staffProfiles.userId, user.id)),
  ]);
  const record = { ...request, subjectName: user.name, purgeDate: getPurgeDate(completionDate) };
  await insertRetainedFiles(
    transaction.database,
    [...hoursFiles, ...profileFiles].map((file) => ({ ...record, ...file, category: 'staff_hours' })),
  );
  return true;
}
