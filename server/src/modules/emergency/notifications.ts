import { randomUUID } from 'node:crypto';

import type { ChildRow } from '../../db/tables/children.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { isLinkedGuardian } from '../guardians/queries.ts';
import { type NotificationEvent, notifyClassStaff, notifyPrincipals } from '../notifications/delivery.ts';

/** If `user` is a guardian and `changes` alter the allergies of `child`, notifies the class's staff and the principals. */
export async function notifyOfAllergyChange(
  transaction: Dependencies,
  user: CurrentUser,
  child: ChildRow,
  changes: Partial<Pick<ChildRow, 'allergies'>>,
): Promise<void> {
  if (changes.allergies === undefined || changes.allergies === child.allergies || child.status === 'archived') return;
  if (!(await isLinkedGuardian(transaction.database, user.id, child.id))) return;
  const event: NotificationEvent = {
    schoolId: child.schoolId,
    childId: child.id,
    notificationType: 'allergies_changed',
    refId: child.id,
    actorId: user.id,
    // A principal who is assigned to the class is in both groups.
    deduplicationKey: `allergies_changed:${randomUUID()}`,
  };
  await notifyClassStaff(transaction, [{ ...event, classId: child.classId }]);
  await notifyPrincipals(transaction, [event]);
}
