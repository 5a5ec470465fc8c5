import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import { createDateParams } from '../../i18n/notification-text.ts';
import { addDaysToDate, getSchoolDate } from '../../lib/school-time.ts';
import { notifyPrincipals, notifyStaff } from '../notifications/delivery.ts';
import { hasProfessionalFeatures } from '../plans/plan.ts';
import { selectAllQualificationsExpiringIn } from './queries.ts';
import { EXPIRY_WARNING_DAYS, getExpiryStatus } from './service.ts';

/** How long after the expiry date a missed alert is still sent. */
const CATCH_UP_DAYS = 30;

/** Alerts the holder and the principals once before each expiry date, and once on it. */
export async function sendExpiryAlerts(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.getTime();
  const today = getSchoolDate(now);
  const rows = await selectAllQualificationsExpiringIn(dependencies.database, {
    startDate: addDaysToDate(today, -CATCH_UP_DAYS),
    endDate: addDaysToDate(today, EXPIRY_WARNING_DAYS),
  });
  const events = rows.flatMap(({ id, school, userId, userName, name, expiryDate }) => {
    const status = getExpiryStatus(expiryDate, today);
    if (!expiryDate || status === 'valid' || school.erasureDate || !hasProfessionalFeatures(school, now)) return [];
    const notificationType = `qualification_${status}` as const;
    return {
      schoolId: school.id,
      userId,
      notificationType,
      refId: userId,
      params: { ...createDateParams(expiryDate), userName, name },
      deduplicationKey: `${notificationType}:${id}:${expiryDate}`,
    };
  });
  await runInTransaction(dependencies, async (transaction) => {
    await notifyStaff(transaction, events);
    await notifyPrincipals(transaction, events);
  });
}
