import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import { addDaysToDate, countDaysBetween, getSchoolDate } from '../../lib/school-time.ts';
import { notifyPrincipals } from '../notifications/delivery.ts';
import { downgradeTrialsEndingBy, selectTrialsEndingBy } from './queries.ts';

const TRIAL_WARNING_DAYS = 3;

/** Moves ended trials to Standard, and warns each principal once that a trial is about to end. */
export function processTrials(dependencies: Dependencies): Promise<void> {
  const today = getSchoolDate(dependencies.clock.getTime());
  return runInTransaction(dependencies, async (transaction) => {
    const endedTrials = await downgradeTrialsEndingBy(transaction.database, today);
    await notifyPrincipals(
      transaction,
      endedTrials.map(({ id }) => ({ schoolId: id, notificationType: 'trial_ended', refId: id })),
    );

    const endingTrials = await selectTrialsEndingBy(transaction.database, addDaysToDate(today, TRIAL_WARNING_DAYS));
    await notifyPrincipals(
      transaction,
      endingTrials.map(({ id, trialEnds }) => ({
        schoolId: id,
        notificationType: 'trial_ending',
        refId: id,
        params: { dayCount: countDaysBetween(today, trialEnds) },
        deduplicationKey: 'trial_ending',
      })),
    );
  });
}
