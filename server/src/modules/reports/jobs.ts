import { subDays } from 'date-fns/subDays';

import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import { ATTACHMENT_PERIOD_DAYS, deleteMedia } from '../media/storage.ts';
import { selectUnattachedMediaIds } from './attachment-queries.ts';

/** Deletes the photos and signatures whose write to a report was rejected or never arrived. */
export function deleteUnattachedReportFiles(dependencies: Dependencies): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const uploadedBefore = subDays(transaction.clock.getTime(), ATTACHMENT_PERIOD_DAYS);
    await deleteMedia(transaction, await selectUnattachedMediaIds(transaction.database, uploadedBefore));
  });
}
