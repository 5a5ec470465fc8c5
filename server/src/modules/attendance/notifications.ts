import type { AbsenceReportRow } from '../../db/tables/attendance.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createDateParams } from '../../i18n/notification-text.ts';
import { notifyClassStaff, notifyGuardians, notifyGuardiansOfCorrection } from '../notifications/delivery.ts';
import type { UnfinishedClass, UnreportedAbsence } from './auto-absent-queries.ts';
import type { StoredMark } from './queries.ts';

function buildAbsenceKey(childId: string, date: string): string {
  return `attendance_absent:${childId}:${date}`;
}

export function notifyOfUnfinishedRegisters(
  transaction: Dependencies,
  classes: UnfinishedClass[],
  date: string,
): Promise<void> {
  return notifyClassStaff(
    transaction,
    classes.map(({ schoolId, classId, ...params }) => ({
      schoolId,
      classId,
      notificationType: 'register_reminder',
      refId: classId,
      params,
      deduplicationKey: `register_reminder:${classId}:${date}`,
    })),
  );
}

export function notifyOfAutomaticMarks(
  transaction: Dependencies,
  absences: UnreportedAbsence[],
  date: string,
): Promise<void> {
  const dateParams = createDateParams(date);
  return notifyGuardians(
    transaction,
    absences.map(({ schoolId, childId, absenceCutoff }) => ({
      schoolId,
      childId,
      notificationType: 'attendance_absent',
      refId: childId,
      params: { ...dateParams, absenceCutoff },
      deduplicationKey: buildAbsenceKey(childId, date),
    })),
  );
}

/** Tells each guardian who got an absence notice, once, that the child was at school after all. */
export function notifyOfCorrections(transaction: Dependencies, marks: StoredMark[]): Promise<void> {
  const attendedMarks = marks.filter((mark) => mark.status !== 'absent');
  const dates = new Set(attendedMarks.map((mark) => mark.date));
  const paramsByDate = new Map(Array.from(dates, (date) => [date, createDateParams(date)]));
  return notifyGuardiansOfCorrection(
    transaction,
    attendedMarks.map(({ schoolId, childId, date }) => ({
      schoolId,
      childId,
      notificationType: 'attendance_corrected',
      refId: childId,
      params: paramsByDate.get(date),
      correctedKey: buildAbsenceKey(childId, date),
      deduplicationKey: `attendance_corrected:${childId}:${date}`,
    })),
  );
}

/** Omits the reason, which can be a medical detail. */
export function notifyOfAbsenceReport(
  transaction: Dependencies,
  { schoolId, childId, startDate, reporterId }: AbsenceReportRow,
  classId: string,
): Promise<void> {
  const params = createDateParams(startDate);
  return notifyClassStaff(transaction, [
    { schoolId, classId, childId, notificationType: 'absence_reported', refId: childId, params, actorId: reporterId },
  ]);
}
