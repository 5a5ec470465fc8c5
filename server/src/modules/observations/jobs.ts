import { subDays } from 'date-fns/subDays';

import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import { ATTACHMENT_PERIOD_DAYS, deleteMedia } from '../media/storage.ts';
import { selectUnattachedAudioIds } from './queries.ts';

export function deleteUnattachedAudio(dependencies: Dependencies): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const uploadedBefore = subDays(transaction.clock.getTime(), ATTACHMENT_PERIOD_DAYS);
    await deleteMedia(transaction, await selectUnattachedAudioIds(transaction.database, uploadedBefore));
  });
}
