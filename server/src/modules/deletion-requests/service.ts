import { createPage, type Page } from '../../db/pagination.ts';
import { getSingleRow } from '../../db/rows.ts';
import type { ChildRow } from '../../db/tables/children.ts';
import type { DeletionRequestRow } from '../../db/tables/deletions.ts';
import type { UserRow } from '../../db/tables/users.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import { createDateParams } from '../../i18n/notification-text.ts';
import { addDaysToDate, countDaysBetween, getSchoolDate } from '../../lib/school-time.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { selectOwnChildren } from '../children/queries.ts';
import { selectGuardiansOfChildren } from '../guardians/queries.ts';
import { type NotificationEvent, notifyPrincipals } from '../notifications/delivery.ts';
import { selectRetainedRecords } from '../retention/queries.ts';
import { lockSchool } from '../schools/queries.ts';
import {
  countRemainingPrincipals,
  deleteRequest,
  findRequest,
  findRequestOfUser,
  insertRequest,
  type RequestWithRequester,
  selectRequestPage,
} from './queries.ts';
import type { DeletionRequest, DeletionStatus, RequesterChild, RequestFilter, RequestSummary } from './schemas.ts';

const COMPLETION_PERIOD_DAYS = 30;

async function isLastPrincipal({ database }: Dependencies, user: UserRow): Promise<boolean> {
  return user.role === 'principal' && (await countRemainingPrincipals(database, user)) === 0;
}

export function buildRequestEvent(
  { id, schoolId, dueDate, requester }: RequestWithRequester,
  notificationType: 'deletion_requested' | 'deletion_reminder',
): NotificationEvent {
  return { schoolId, notificationType, refId: id, params: { ...createDateParams(dueDate), userName: requester.name } };
}

export async function getDeletionStatus(dependencies: Dependencies, user: CurrentUser): Promise<DeletionStatus> {
  return {
    request: (await findRequestOfUser(dependencies.database, user.id)) ?? null,
    isLastPrincipal: await isLastPrincipal(dependencies, user),
  };
}

/** Asking again returns the open request, with its original due date. */
export function requestDeletion(dependencies: Dependencies, user: CurrentUser): Promise<DeletionRequestRow> {
  const { id: userId, schoolId } = user;
  return runInTransaction(dependencies, async (transaction) => {
    const { database, clock } = transaction;
    await lockSchool(database, schoolId);
    const openRequest = await findRequestOfUser(database, userId);
    if (openRequest) return openRequest;
    if (await isLastPrincipal(transaction, user)) {
      throw new ApiError('LAST_PRINCIPAL', `No active principal would remain without userId=${userId}`);
    }
    const requestDate = getSchoolDate(clock.getTime());
    const dueDate = addDaysToDate(requestDate, COMPLETION_PERIOD_DAYS);
    const request = await insertRequest(database, { schoolId, userId, requestDate, dueDate });
    await recordAuditEvents(transaction, user, [{ action: 'deletion_requested', refId: request.id }]);
    await notifyPrincipals(transaction, [
      { ...buildRequestEvent({ ...request, requester: user }, 'deletion_requested'), actorId: userId },
    ]);
    return request;
  });
}

export function withdrawDeletionRequest(dependencies: Dependencies, user: CurrentUser): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    await lockSchool(transaction.database, user.schoolId);
    const request = await findRequestOfUser(transaction.database, user.id);
    if (!request || request.completionDate) return;
    await deleteRequest(transaction.database, request);
    await recordAuditEvents(transaction, user, [{ action: 'deletion_withdrawn', refId: request.id }]);
  });
}

async function summarizeRequests(
  { database, clock }: Dependencies,
  user: CurrentUser,
  requests: RequestWithRequester[],
): Promise<RequestSummary[]> {
  const today = getSchoolDate(clock.getTime());
  const requestIds = requests.map((request) => request.id);
  const retainedRecords = await selectRetainedRecords(database, user, requestIds);
  return requests.map((request) => ({
    ...request,
    requester: request.completionDate ? null : request.requester,
    daysLeft: Math.max(0, countDaysBetween(today, request.dueDate)),
    retainedRecords: retainedRecords.filter((record) => record.requestId === request.id),
  }));
}

export async function listDeletionRequests(
  dependencies: Dependencies,
  user: CurrentUser,
  filter: RequestFilter,
): Promise<Page<RequestSummary>> {
  const page = createPage(await selectRequestPage(dependencies.database, user.schoolId, filter));
  return { ...page, items: await summarizeRequests(dependencies, user, page.items) };
}

export async function listRequesterChildren(
  { database }: Dependencies,
  requester: UserRow,
): Promise<(ChildRow & RequesterChild)[]> {
  const children = await selectOwnChildren(database, requester);
  const childIds = children.map((child) => child.id);
  const guardians = await selectGuardiansOfChildren(database, childIds);
  return children.map((child) => {
    const hasOtherGuardian = guardians.some(({ id, childId }) => childId === child.id && id !== requester.id);
    const isErasable = child.status === 'archived';
    return { ...child, hasOtherGuardian, isErasable, isErasedByDefault: isErasable && !hasOtherGuardian };
  });
}

export async function getDeletionRequest(
  dependencies: Dependencies,
  user: CurrentUser,
  requestId: string,
): Promise<DeletionRequest> {
  const request = await findRequest(dependencies.database, user.schoolId, requestId);
  if (!request) throw new NotFoundError('requestId', requestId);
  return {
    ...getSingleRow(await summarizeRequests(dependencies, user, [request])),
    children: await listRequesterChildren(dependencies, request.requester),
  };
}
