import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import type { FileResponse } from '../../http/route-definition.ts';
import { getTranslator } from '../../i18n/translator.ts';
import { buildFileName } from '../../lib/names.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { type Child, lockChildRows } from '../children/queries.ts';
import { getChild } from '../children/service.ts';
import { deleteMedia } from '../media/storage.ts';
import { renderCodeImage } from './code-image.ts';
import { canAddPeople, findGuardianRow, isPersonVisibleTo, summarizePerson } from './permissions.ts';
import { assertPhotoAttachable } from './photos.ts';
import {
  deactivateGuardianCodes,
  findPerson,
  insertPerson,
  type Person,
  selectPeopleOfChild,
  updatePersonRow,
} from './queries.ts';
import type { NewPerson, PersonAction, PersonList, PersonRecord, PersonSummary } from './schemas.ts';
import { generateQrToken } from './tokens.ts';

interface VisiblePerson {
  child: Child;
  person: Person;
  summary: PersonSummary;
}

async function getPerson(dependencies: Dependencies, user: CurrentUser, personId: string): Promise<VisiblePerson> {
  const person = await findPerson(dependencies.database, user.schoolId, 'id', personId);
  if (!person || !isPersonVisibleTo(user, person)) throw new NotFoundError('personId', personId);
  const child = await getChild(dependencies, user, person.childId);
  const people = await selectPeopleOfChild(dependencies.database, child.id);
  return { child, person, summary: summarizePerson(user, person, people) };
}

/** Reads the person under the child's row lock, so a concurrent withdrawal of the guardian's right is seen. */
async function lockPerson(transaction: Dependencies, user: CurrentUser, personId: string): Promise<VisiblePerson> {
  const person = await findPerson(transaction.database, user.schoolId, 'id', personId);
  if (person) await lockChildRows(transaction.database, [person.childId]);
  return getPerson(transaction, user, personId);
}

function assertActionAllowed({ id, allowedActions }: PersonSummary, action: PersonAction): void {
  if (!allowedActions.includes(action)) {
    throw new ApiError('FORBIDDEN', `action=${action} is not allowed on personId=${id}`);
  }
}

export async function listPeople(dependencies: Dependencies, user: CurrentUser, childId: string): Promise<PersonList> {
  const child = await getChild(dependencies, user, childId);
  const people = await selectPeopleOfChild(dependencies.database, childId);
  return {
    items: people
      .filter((person) => isPersonVisibleTo(user, person))
      .map((person) => summarizePerson(user, person, people)),
    canAddPeople: child.status === 'active' && canAddPeople(user, people),
  };
}

export async function getPersonRecord(
  dependencies: Dependencies,
  user: CurrentUser,
  personId: string,
): Promise<PersonRecord> {
  const { person, summary } = await getPerson(dependencies, user, personId);
  assertActionAllowed(summary, 'edit');
  return { ...summary, idNumber: person.idNumber, photoMediaId: person.photoMediaId };
}

export function createPerson(
  dependencies: Dependencies,
  user: CurrentUser,
  childId: string,
  { isActive = true, ...details }: NewPerson,
): Promise<PersonSummary> {
  return runInTransaction(dependencies, async (transaction) => {
    const { database, clock } = transaction;
    const child = await getChild(transaction, user, childId);
    await lockChildRows(database, [childId]);
    const people = await selectPeopleOfChild(database, childId);
    if (!canAddPeople(user, people)) {
      throw new ApiError('FORBIDDEN', `userId=${user.id} may not add a pickup person for childId=${childId}`);
    }
    if (child.status === 'archived') throw new ApiError('CHILD_ARCHIVED', `childId=${childId} has status=archived`);
    if (details.photoMediaId) await assertPhotoAttachable(transaction, user, childId, details.photoMediaId);

    const { id } = await insertPerson(database, {
      ...details,
      schoolId: user.schoolId,
      childId,
      guardianId: findGuardianRow(people, user.id)?.guardianId,
      qrToken: generateQrToken(),
      status: isActive ? 'active' : 'inactive',
      createdAt: clock.getTime(),
    });
    if (isActive)
      await recordAuditEvents(transaction, user, [{ action: 'pickup_person_activated', childId, refId: id }]);
    return (await getPerson(transaction, user, id)).summary;
  });
}

async function editDetails(
  transaction: Dependencies,
  user: CurrentUser,
  { person, summary }: VisiblePerson,
  changes: Partial<Omit<NewPerson, 'isActive'>>,
): Promise<void> {
  assertActionAllowed(summary, 'edit');
  const { name, relation, phone, photoMediaId = person.photoMediaId } = changes;
  if (person.isGuardian && [name, relation, phone].some((value) => value !== undefined)) {
    throw new ApiError(
      'FORBIDDEN',
      `name, relation and phone of personId=${person.id} belong to the guardian's account`,
    );
  }
  const isPhotoChanged = photoMediaId !== person.photoMediaId;
  if (isPhotoChanged && photoMediaId) await assertPhotoAttachable(transaction, user, person.childId, photoMediaId);
  await updatePersonRow(transaction.database, person.id, changes);
  if (isPhotoChanged && person.photoMediaId) await deleteMedia(transaction, [person.photoMediaId]);
}

/** On a guardian's own row, restores the right to collect. The people whom that guardian added stay inactive. */
async function activatePerson(
  transaction: Dependencies,
  user: CurrentUser,
  { person, summary }: VisiblePerson,
): Promise<void> {
  assertActionAllowed(summary, 'activate');
  await updatePersonRow(transaction.database, person.id, { status: 'active' });
  const action = person.isGuardian ? 'pickup_right_restored' : 'pickup_person_activated';
  await recordAuditEvents(transaction, user, [{ action, childId: person.childId, refId: person.id }]);
}

/** On a guardian's own row, withdraws the right to collect and to add people. */
async function deactivatePerson(
  transaction: Dependencies,
  user: CurrentUser,
  { person, summary }: VisiblePerson,
): Promise<void> {
  assertActionAllowed(summary, 'deactivate');
  const { id, childId, guardianId, isGuardian } = person;
  if (isGuardian && guardianId) {
    await deactivateGuardianCodes(transaction.database, { childId, guardianId }, 'blocked');
  } else {
    await updatePersonRow(transaction.database, id, { status: user.role === 'principal' ? 'blocked' : 'inactive' });
  }
  const action = isGuardian ? 'pickup_right_withdrawn' : 'pickup_person_deactivated';
  await recordAuditEvents(transaction, user, [{ action, childId, refId: id }]);
}

/** An `isActive` that already holds changes nothing, so a request can be repeated after a lost response. */
export function updatePerson(
  dependencies: Dependencies,
  user: CurrentUser,
  personId: string,
  { isActive, ...changes }: Partial<NewPerson>,
): Promise<PersonSummary> {
  return runInTransaction(dependencies, async (transaction) => {
    const target = await lockPerson(transaction, user, personId);
    const wasActive = target.person.status === 'active';
    if (Object.keys(changes).length > 0) await editDetails(transaction, user, target, changes);
    if (isActive === true && !wasActive) await activatePerson(transaction, user, target);
    if (isActive === false && wasActive) await deactivatePerson(transaction, user, target);
    return (await getPerson(transaction, user, personId)).summary;
  });
}

export function replaceCode(dependencies: Dependencies, user: CurrentUser, personId: string): Promise<PersonSummary> {
  return runInTransaction(dependencies, async (transaction) => {
    const { summary } = await lockPerson(transaction, user, personId);
    assertActionAllowed(summary, 'manage_code');
    const qrToken = generateQrToken();
    await updatePersonRow(transaction.database, personId, { qrToken });
    return { ...summary, qrToken };
  });
}

/** The image leaves the app, so it has only the child's first name. */
export async function getCodeImage(
  dependencies: Dependencies,
  user: CurrentUser,
  personId: string,
): Promise<FileResponse> {
  const { child, person, summary } = await getPerson(dependencies, user, personId);
  assertActionAllowed(summary, 'manage_code');
  const t = getTranslator(user.language);
  const details = [t('pickup.codeFor', { childName: child.firstName }), t('pickup.keepPrivate')];
  return {
    content: await renderCodeImage(person.qrToken, person.name, details),
    contentType: 'image/png',
    fileName: buildFileName(`${t('pickup.code')} ${person.name}`, 'png'),
  };
}
