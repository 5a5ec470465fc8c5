import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { FieldError } from '../../http/errors.ts';
import { createDateParams } from '../../i18n/notification-text.ts';
import { addDaysToDate, getSchoolDate } from '../../lib/school-time.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { notifyPrincipals } from '../notifications/delivery.ts';
import { lockSchool, revokeSchoolKiosks, updateSchoolRow } from './queries.ts';

const ERASURE_DELAY_DAYS = 30;

/** A phone's keyboard changes capitals and apostrophes as the name is typed. */
const nameCollator = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

/** Closing a closed school keeps its erasure date. */
export async function closeSchool(dependencies: Dependencies, user: CurrentUser, schoolName: string): Promise<void> {
  const { schoolId } = user;
  if (nameCollator.compare(schoolName, user.school.name) !== 0) {
    throw new FieldError('schoolName', 'name_mismatch', `schoolName is not the name of schoolId=${schoolId}`);
  }
  await runInTransaction(dependencies, async (transaction) => {
    const { database, clock } = transaction;
    if ((await lockSchool(database, schoolId)).erasureDate) return;
    const erasureDate = addDaysToDate(getSchoolDate(clock.getTime()), ERASURE_DELAY_DAYS);
    await updateSchoolRow(database, schoolId, { erasureDate });
    await revokeSchoolKiosks(database, schoolId, clock.getTime());
    await recordAuditEvents(transaction, user, [{ action: 'school_closed' }]);
    // The actor is notified too, so that every principal has the erasure date by e-mail.
    await notifyPrincipals(transaction, [
      { schoolId, notificationType: 'school_closed', refId: schoolId, params: createDateParams(erasureDate) },
    ]);
  });
}

export function reopenSchool(dependencies: Dependencies, user: CurrentUser): Promise<void> {
  const { schoolId } = user;
  return runInTransaction(dependencies, async (transaction) => {
    if (!(await lockSchool(transaction.database, schoolId)).erasureDate) return;
    await updateSchoolRow(transaction.database, schoolId, { erasureDate: null });
    await recordAuditEvents(transaction, user, [{ action: 'school_reopened' }]);
    await notifyPrincipals(transaction, [
      { schoolId, notificationType: 'school_reopened', refId: schoolId, actorId: user.id },
    ]);
  });
}
