import type { ChildRow } from '../../db/tables/children.ts';
import type { UserRow } from '../../db/tables/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJobs } from '../../jobs/queue.ts';
import { formatFullName } from '../../lib/names.ts';
import { NEXT_TOKEN_VERSION, selectSchoolAccounts, updateUserRow } from '../accounts/queries.ts';
import { selectSchoolChildren } from '../children/queries.ts';
import { fileDeletionJob } from '../media/storage.ts';
import { type Completion, retainChildRecords, retainStaffHours } from '../retention/service.ts';
import { deleteChildRows, lockChildForDeletion } from './child-queries.ts';
import { pdfRedactionJob } from './jobs.ts';
import { redactFreeText, selectReportsNaming } from './redaction-queries.ts';
import { deleteUserRows, lockUserForErasure, selectOwnIdNumbers } from './user-queries.ts';

interface Erasure {
  user: UserRow;
  children: ChildRow[];
  /** Replaces the erased names in the records that remain. */
  placeholder: string;
}

/** The ID number field takes any text, such as "none", which must not be redacted from notes. */
const ID_NUMBER_PATTERN = /\d{6}/;

/** Other people's records still refer to the row. As a deactivated parent without children, it is in no list. */
async function anonymizeAccount({ database }: Dependencies, { user, placeholder }: Erasure): Promise<void> {
  await updateUserRow(database, user.id, {
    name: placeholder,
    email: `${user.id}@erased.invalid`,
    phone: null,
    role: 'parent',
    status: 'deactivated',
    classId: null,
    passwordHash: null,
    tokenVersion: NEXT_TOKEN_VERSION,
  });
}

/** Call it after the erasure. A name that a remaining user or child also has is left alone. */
async function redactMentions(
  { database }: Dependencies,
  { user, children, placeholder }: Erasure,
  ownIdNumbers: (string | null)[],
): Promise<void> {
  const remainingNames = [
    ...(await selectSchoolAccounts(database, user.schoolId)).map(({ name }) => name),
    ...(await selectSchoolChildren(database, user.schoolId)).map(formatFullName),
  ].map((name) => name.toLowerCase());
  const names = [user.name, ...children.map(formatFullName)].filter(
    (name) => !remainingNames.includes(name.toLowerCase()),
  );
  const idNumbers = [...ownIdNumbers, ...children.map((child) => child.idNumber)]
    .filter((idNumber) => idNumber !== null)
    .filter((idNumber) => ID_NUMBER_PATTERN.test(idNumber));
  const redaction = { names, identifiers: [user.email, ...idNumbers], placeholder };
  const redactedIds = await redactFreeText(database, user.schoolId, redaction);
  await enqueueJobs(database, pdfRedactionJob, await selectReportsNaming(database, user, redactedIds));
}

/** Moves the records that the school must keep into `retained_files`, and erases the rest. */
export async function erasePeople(
  transaction: Dependencies,
  completion: Completion,
  erasure: Erasure,
): Promise<{ hasRetainedHours: boolean }> {
  const { database } = transaction;
  const { user, children, placeholder } = erasure;
  await lockUserForErasure(database, user.id);
  const ownIdNumbers = await selectOwnIdNumbers(database, user.id);

  for (const child of children) {
    await lockChildForDeletion(database, child.id);
    await retainChildRecords(transaction, completion, child);
    await enqueueJobs(database, fileDeletionJob, await deleteChildRows(database, child.id));
  }
  const hasRetainedHours = await retainStaffHours(transaction, completion, user);
  await enqueueJobs(database, fileDeletionJob, await deleteUserRows(database, user, placeholder));
  await anonymizeAccount(transaction, erasure);
  await redactMentions(transaction, erasure, ownIdNumbers);
  return { hasRetainedHours };
}
