import type { AbsenceReportRow } from '../../db/tables/attendance.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, FieldError, NotFoundError } from '../../http/errors.ts';
import { addDaysToDate, getSchoolDate } from '../../lib/school-time.ts';
import { validateDateRange } from '../calendar/date-range.ts';
import { listSchoolDays } from '../calendar/school-days.ts';
import { loadSchoolCalendar } from '../calendar/service.ts';
import { selectOwnChildren } from '../children/queries.ts';
import {
  deleteAbsenceReport,
  findGuardianAbsenceReport,
  insertAbsenceReport,
  setAbsenceReportEnd,
} from './absence-report-queries.ts';
import { isEnrolledOn } from './enrolment.ts';
import { notifyOfAbsenceReport } from './notifications.ts';
import type { NewAbsenceReport } from './schemas.ts';

const MAX_DAY_COUNT = 92;

export async function reportAbsence(
  dependencies: Dependencies,
  guardian: CurrentUser,
  childId: string,
  { startDate, endDate = startDate, reason, note }: NewAbsenceReport,
): Promise<AbsenceReportRow> {
  const child = (await selectOwnChildren(dependencies.database, guardian)).find(({ id }) => id === childId);
  if (!child) throw new NotFoundError('childId', childId);

  const createdAt = dependencies.clock.getTime();
  const today = getSchoolDate(createdAt);
  const range = { startDate, endDate };
  if (startDate < today)
    throw new FieldError('startDate', 'date_in_past', `startDate=${startDate} is before today=${today}`);
  validateDateRange(range, MAX_DAY_COUNT);

  const schoolDays = listSchoolDays(await loadSchoolCalendar(dependencies, guardian.school), range);
  const rangeText = `from startDate=${startDate} to endDate=${endDate}`;
  if (schoolDays.length === 0) throw new ApiError('NO_SCHOOL_DAYS', `There is no school day ${rangeText}`);
  if (!schoolDays.some((date) => isEnrolledOn(child, date))) {
    throw new ApiError('CHILD_NOT_ENROLLED', `childId=${childId} is not enrolled ${rangeText}`);
  }

  return runInTransaction(dependencies, async (transaction) => {
    const values = { ...range, schoolId: guardian.schoolId, childId, reason, note, reporterId: guardian.id, createdAt };
    const report = await insertAbsenceReport(transaction.database, values);
    await notifyOfAbsenceReport(transaction, report, child.classId);
    return report;
  });
}

/** Withdraws the report from today on. Its earlier dates keep their reason. */
export async function withdrawAbsenceReport(
  { database, clock }: Dependencies,
  guardian: CurrentUser,
  absenceReportId: string,
): Promise<void> {
  const report = await findGuardianAbsenceReport(database, guardian.id, absenceReportId);
  if (!report) throw new NotFoundError('absenceReportId', absenceReportId);
  const today = getSchoolDate(clock.getTime());
  if (report.startDate >= today) await deleteAbsenceReport(database, report.id);
  else if (report.endDate >= today) await setAbsenceReportEnd(database, report.id, addDaysToDate(today, -1));
}
