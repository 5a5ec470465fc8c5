import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import { enqueueJobs } from '../../jobs/queue.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { fileDeletionJob } from '../media/storage.ts';
import { deleteRetainedFilesDueBy } from './queries.ts';

export function purgeRetainedRecords(dependencies: Dependencies): Promise<void> {
  const today = getSchoolDate(dependencies.clock.getTime());
  return runInTransaction(dependencies, async ({ database }) => {
    await enqueueJobs(database, fileDeletionJob, await deleteRetainedFilesDueBy(database, today));
  });
}
