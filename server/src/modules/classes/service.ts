import type { ClassRow } from '../../db/tables/classes.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import { lockSchool } from '../schools/queries.ts';
import {
  countActiveChildren,
  findClass,
  insertClass,
  reassignStaff,
  selectArchivedClasses,
  selectClassSummaries,
  selectOpenClasses,
  updateClassRow,
} from './queries.ts';
import type { ArchivedClass, ClassSummary, NewClass } from './schemas.ts';

export async function listClasses({ database }: Dependencies, user: CurrentUser): Promise<{ items: ClassSummary[] }> {
  return { items: await selectClassSummaries(database, user) };
}

export async function listArchivedClasses(
  { database }: Dependencies,
  { schoolId }: CurrentUser,
): Promise<{ items: ArchivedClass[] }> {
  return { items: await selectArchivedClasses(database, schoolId) };
}

/** Returns a class of the user's school that is not archived. */
export async function getOpenClass({ database }: Dependencies, user: CurrentUser, classId: string): Promise<ClassRow> {
  const schoolClass = await findClass(database, user.schoolId, classId);
  if (!schoolClass || schoolClass.isArchived) throw new NotFoundError('classId', classId);
  return schoolClass;
}

/** Runs `saveClass` and rolls it back if another class of that year has the same name. */
function saveWithUniqueName(
  dependencies: Dependencies,
  schoolId: string,
  saveClass: (transaction: Dependencies) => Promise<ClassRow>,
): Promise<ClassRow> {
  return runInTransaction(dependencies, async (transaction) => {
    await lockSchool(transaction.database, schoolId);
    const savedClass = await saveClass(transaction);
    const isDuplicate = ({ id, year, name }: ClassRow): boolean =>
      id !== savedClass.id && year === savedClass.year && name.toLowerCase() === savedClass.name.toLowerCase();
    if ((await selectOpenClasses(transaction.database, schoolId)).some(isDuplicate)) {
      throw new ApiError('CLASS_NAME_IN_USE', `Another class of year=${savedClass.year} has name=${savedClass.name}`);
    }
    return savedClass;
  });
}

export function createClass(
  dependencies: Dependencies,
  { schoolId }: CurrentUser,
  newClass: NewClass,
): Promise<ClassRow> {
  return saveWithUniqueName(dependencies, schoolId, ({ database }) => insertClass(database, { ...newClass, schoolId }));
}

export function updateClass(
  dependencies: Dependencies,
  user: CurrentUser,
  classId: string,
  changes: Partial<NewClass>,
): Promise<ClassRow> {
  return saveWithUniqueName(dependencies, user.schoolId, async (transaction) => {
    await getOpenClass(transaction, user, classId);
    return updateClassRow(transaction.database, classId, changes);
  });
}

export function archiveClass(dependencies: Dependencies, user: CurrentUser, classId: string): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { database } = transaction;
    await lockSchool(database, user.schoolId);
    await getOpenClass(transaction, user, classId);
    const childCount = await countActiveChildren(database, classId);
    if (childCount > 0) throw new ApiError('CLASS_NOT_EMPTY', `classId=${classId} has childCount=${childCount}`);
    await reassignStaff(database, user.schoolId, classId, null);
    await updateClassRow(database, classId, { isArchived: true });
  });
}
