import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { addDaysToDate, countDaysBetween, getSchoolDate } from '../../lib/school-time.ts';
import { notifyPrincipals } from '../notifications/delivery.ts';
import { completeDeletionRequest } from './completion-service.ts';
import { type RequestWithRequester, selectOpenRequestsDueBy } from './queries.ts';
import { buildRequestEvent } from './service.ts';

const FIRST_REMINDER_DAYS = 7;
const LAST_REMINDER_DAYS = 1;

function sendReminders(dependencies: Dependencies, requests: RequestWithRequester[], today: string): Promise<void> {
  const events = requests.map((request) => {
    const stage = countDaysBetween(today, request.dueDate) > LAST_REMINDER_DAYS ? 'first' : 'last';
    return {
      ...buildRequestEvent(request, 'deletion_reminder'),
      deduplicationKey: `deletion_reminder:${request.id}:${stage}`,
    };
  });
  return runInTransaction(dependencies, (transaction) => notifyPrincipals(transaction, events));
}

/** Reminds the principals twice of each open request, and completes it on its due date. */
export async function processDeletionRequests(dependencies: Dependencies): Promise<void> {
  const today = getSchoolDate(dependencies.clock.getTime());
  const requests = await selectOpenRequestsDueBy(dependencies.database, addDaysToDate(today, FIRST_REMINDER_DAYS));
  const upcomingRequests = requests.filter(({ dueDate }) => dueDate > today);
  await sendReminders(dependencies, upcomingRequests, today);

  for (const { id, schoolId } of requests.filter(({ dueDate }) => dueDate <= today)) {
    // One failure must not hold up the other requests, and the next run tries again. An `ApiError` means that the
    // request was just withdrawn or completed, or that the requester has become the last principal.
    await completeDeletionRequest(dependencies, schoolId, id).catch((error: unknown) => {
      const level = error instanceof ApiError ? 'warn' : 'error';
      dependencies.logger[level]({ error, deletionRequestId: id }, 'Deletion request was not completed');
    });
  }
}
