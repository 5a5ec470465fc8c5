import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import { createDateParams } from '../../i18n/notification-text.ts';
import { enqueueJobs, type QueuedJob } from '../../jobs/queue.ts';
import { addDaysToDate, getSchoolDate } from '../../lib/school-time.ts';
import { notifyPrincipals } from '../notifications/delivery.ts';
import { deleteSchoolsDueBy, selectSchoolsDueBy } from './queries.ts';

const ERASURE_WARNING_DAYS = 7;

export const schoolFilesDeletionJob: QueuedJob<{ schoolId: string }> = {
  name: 'delete_school_files',
  run: ({ mediaStore }, { schoolId }) => mediaStore.deleteSchoolFiles(schoolId),
};

/** Erases the closed schools whose erasure date has come, and warns the principals of the next ones once. */
export function processClosedSchools(dependencies: Dependencies): Promise<void> {
  const today = getSchoolDate(dependencies.clock.getTime());
  return runInTransaction(dependencies, async (transaction) => {
    const { database } = transaction;
    await enqueueJobs(database, schoolFilesDeletionJob, await deleteSchoolsDueBy(database, today));

    const upcomingErasures = await selectSchoolsDueBy(database, addDaysToDate(today, ERASURE_WARNING_DAYS));
    await notifyPrincipals(
      transaction,
      upcomingErasures.map(({ schoolId, erasureDate }) => ({
        schoolId,
        notificationType: 'school_erasure_reminder',
        refId: schoolId,
        params: createDateParams(erasureDate),
        deduplicationKey: `school_erasure_reminder:${erasureDate}`,
      })),
    );
  });
}
