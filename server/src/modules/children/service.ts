import { getSingleRow } from '../../db/rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { getOpenClass } from '../classes/service.ts';
import { notifyOfAllergyChange } from '../emergency/notifications.ts';
import { runWithinPlanLimit } from '../plans/service.ts';
import { resolveEnrolment } from './enrolment.ts';
import { type Child, insertChild, selectChildren, selectChildrenByIds, updateChildRow } from './queries.ts';
import type { ChildFilter, NewChild } from './schemas.ts';

export async function listChildren(
  { database }: Dependencies,
  user: CurrentUser,
  filter: ChildFilter,
): Promise<{ items: Child[] }> {
  return { items: await selectChildren(database, user, filter) };
}

/** Throws a 404 error unless `user` may see every child in `childIds`. */
export async function getChildren({ database }: Dependencies, user: CurrentUser, childIds: string[]): Promise<Child[]> {
  const children = await selectChildrenByIds(database, user, childIds);
  const missingId = childIds.find((childId) => !children.some((child) => child.id === childId));
  if (missingId) throw new NotFoundError('childId', missingId);
  return children;
}

export async function getChild(dependencies: Dependencies, user: CurrentUser, childId: string): Promise<Child> {
  return getSingleRow(await getChildren(dependencies, user, [childId]));
}

/** For responses that include the ID number and medical aid, each read of which is audited. */
export async function getChildRecord(dependencies: Dependencies, user: CurrentUser, childId: string): Promise<Child> {
  const child = await getChild(dependencies, user, childId);
  if (child.idNumber !== null || child.medicalAid !== null) {
    await recordAuditEvents(dependencies, user, [{ action: 'child_identity_read', childId }]);
  }
  return child;
}

export function createChild(dependencies: Dependencies, user: CurrentUser, newChild: NewChild): Promise<Child> {
  const { schoolId } = user;
  const createdAt = dependencies.clock.getTime();
  return runWithinPlanLimit(dependencies, schoolId, 'children', async (transaction) => {
    await getOpenClass(transaction, user, newChild.classId);
    const enrolment = resolveEnrolment(newChild, getSchoolDate(createdAt));
    const { id } = await insertChild(transaction.database, { ...newChild, ...enrolment, schoolId, createdAt });
    return getChild(transaction, user, id);
  });
}

/** Edits, moves, archives or restores a child. */
export function updateChild(
  dependencies: Dependencies,
  user: CurrentUser,
  childId: string,
  changes: Partial<NewChild>,
): Promise<Child> {
  const today = getSchoolDate(dependencies.clock.getTime());
  return runWithinPlanLimit(dependencies, user.schoolId, 'children', async (transaction) => {
    const child = await getChild(transaction, user, childId);
    const changedChild = { ...child, ...changes };
    if (changedChild.status === 'active' || changedChild.classId !== child.classId) {
      await getOpenClass(transaction, user, changedChild.classId);
    }
    await updateChildRow(transaction.database, childId, { ...changes, ...resolveEnrolment(changedChild, today) });
    await notifyOfAllergyChange(transaction, user, child, changes);
    return getChild(transaction, user, childId);
  });
}
