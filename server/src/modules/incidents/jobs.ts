import { subHours } from 'date-fns/subHours';

import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import { notifyGuardians } from '../notifications/delivery.ts';
import { claimDueReminders } from './queries.ts';

const REMINDER_DELAY_HOURS = 48;

/** Reminds the guardians once of each incident that is still unsigned 48 hours after its approval. */
export function sendIncidentReminders(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.getTime();
  return runInTransaction(dependencies, async (transaction) => {
    const incidents = await claimDueReminders(transaction.database, subHours(now, REMINDER_DELAY_HOURS), now);
    await notifyGuardians(
      transaction,
      incidents.map(({ id, schoolId, childId }) => ({
        schoolId,
        childId,
        notificationType: 'incident_reminder',
        refId: id,
      })),
    );
  });
}
