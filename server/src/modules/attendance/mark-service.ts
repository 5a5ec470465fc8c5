import { min } from 'date-fns';

import { claimClientIds } from '../../db/idempotence.ts';
import type { MarkRow } from '../../db/tables/attendance.ts';
import type { ChildRow } from '../../db/tables/children.ts';
import type { ClassRow } from '../../db/tables/classes.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import { getSchoolDate, getSchoolTime } from '../../lib/school-time.ts';
import { selectChildrenByIds } from '../children/queries.ts';
import { isEnrolledOn } from './enrolment.ts';
import { notifyOfCorrections } from './notifications.ts';
import { selectAllClasses, upsertStaffMarks } from './queries.ts';
import type { MarkResult, NewMark } from './schemas.ts';

interface MarkContext {
  childrenById: Map<string, ChildRow>;
  classes: ClassRow[];
  today: string;
}

type ValidMark = NewMark & { classId: string; errorCode?: undefined };

function validateMark(mark: NewMark, { childrenById, classes, today }: MarkContext): ValidMark | Required<MarkResult> {
  const { clientId, childId, date } = mark;
  const child = childrenById.get(childId);
  const schoolClass = classes.find(({ id }) => id === (mark.classId ?? child?.classId));
  if (!child || !schoolClass) return { clientId, errorCode: 'NOT_FOUND' };
  if (date > today) return { clientId, errorCode: 'DATE_IN_FUTURE' };
  if (!isEnrolledOn(child, date)) return { clientId, errorCode: 'CHILD_NOT_ENROLLED' };
  return { ...mark, classId: schoolClass.id };
}

/** Keeps the latest mark of each child and date, in the order that `upsertStaffMarks` applies to stored marks. */
function pickLatestMarks(marks: ValidMark[]): ValidMark[] {
  const sortedMarks = marks.toSorted(
    (first, second) =>
      Date.parse(first.markedAt) - Date.parse(second.markedAt) || first.clientId.localeCompare(second.clientId),
  );
  return [...new Map(sortedMarks.map((mark) => [`${mark.childId}:${mark.date}`, mark])).values()];
}

/** A late mark without a time takes the time at which it was made, if that was on its own date. */
function resolveTime({ status, time, date }: NewMark, markedAt: Date): string | null {
  if (status === 'absent') return null;
  return time ?? (status === 'late' && getSchoolDate(markedAt) === date ? getSchoolTime(markedAt) : null);
}

function buildMarkRow(mark: ValidMark, user: CurrentUser, now: Date): MarkRow {
  const markedAt = min([mark.markedAt, now]);
  return {
    ...mark,
    schoolId: user.schoolId,
    markedBy: user.id,
    markedAt,
    time: resolveTime(mark, markedAt),
    reason: mark.status === 'absent' ? (mark.reason ?? null) : null,
  };
}

/** Each mark is accepted or rejected on its own. The request is a 404 only if none of its children is visible. */
export async function saveMarks(
  dependencies: Dependencies,
  user: CurrentUser,
  marks: NewMark[],
): Promise<{ results: MarkResult[] }> {
  const now = dependencies.clock.getTime();
  const childIds = [...new Set(marks.map((mark) => mark.childId))];
  const [children, classes] = await Promise.all([
    selectChildrenByIds(dependencies.database, user, childIds),
    selectAllClasses(dependencies.database, user.schoolId),
  ]);
  if (children.length === 0) throw new NotFoundError('childId', childIds.join());

  const context = {
    childrenById: new Map(children.map((child) => [child.id, child])),
    classes,
    today: getSchoolDate(now),
  };
  const results = marks.map((mark) => validateMark(mark, context));
  const validMarks = results.filter((result) => result.errorCode === undefined);

  await runInTransaction(dependencies, async (transaction) => {
    const clientIds = validMarks.map((mark) => mark.clientId);
    const claimedIds = await claimClientIds(transaction.database, user.schoolId, clientIds);
    const newMarks = pickLatestMarks(validMarks.filter((mark) => claimedIds.has(mark.clientId)));
    const rows = newMarks.map((mark) => buildMarkRow(mark, user, now));
    await notifyOfCorrections(transaction, await upsertStaffMarks(transaction.database, rows));
  });
  return { results };
}
