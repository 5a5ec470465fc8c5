import { subDays } from 'date-fns/subDays';

import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import { deleteMedia } from '../media/storage.ts';
import { selectUnattachedAudioIds } from './queries.ts';

/** A phone sends the observation after its recording, and may be offline in between. */
const ATTACHMENT_PERIOD_DAYS = 30;

export function deleteUnattachedAudio(dependencies: Dependencies): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const uploadedBefore = subDays(transaction.clock.getTime(), ATTACHMENT_PERIOD_DAYS);
    await deleteMedia(transaction, await selectUnattachedAudioIds(transaction.database, uploadedBefore));
  });
}
