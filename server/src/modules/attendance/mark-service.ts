import { min } from 'date-fns/min';

import { claimClientIds } from '../../db/idempotence.ts';
import type { MarkRow } from '../../db/tables/attendance.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import { getSchoolDate, getSchoolTime } from '../../lib/school-time.ts';
import { isEnrolledOn } from './enrolment.ts';
import { notifyOfCorrections } from './notifications.ts';
import { type MarkTargets, selectMarkTargets, upsertStaffMarks } from './queries.ts';
import type { MarkResult, NewMark } from './schemas.ts';

interface ValidMark {
  clientId: string;
  /** The mark's `markedAt` before clamping, which still orders two marks from a phone whose clock is ahead. */
  timestamp: number;
  row: MarkRow;
}

/** A late mark without a time takes the time at which it was made, if that was on its own date. */
function resolveTime({ status, time, date }: NewMark, markedAt: Date): string | null {
  if (status === 'absent') return null;
  return time ?? (status === 'late' && getSchoolDate(markedAt) === date ? getSchoolTime(markedAt) : null);
}

function buildMarkRow(mark: NewMark, classId: string, user: CurrentUser, now: Date): MarkRow {
  const { clientId, childId, date, status } = mark;
  const markedAt = min([mark.markedAt, now]);
  return {
    schoolId: user.schoolId,
    childId,
    date,
    classId,
    status,
    time: resolveTime(mark, markedAt),
    reason: status === 'absent' ? (mark.reason ?? null) : null,
    markedBy: user.id,
    markedAt,
    clientId,
  };
}

function validateMarks(
  marks: NewMark[],
  { children, classes }: MarkTargets,
  user: CurrentUser,
  now: Date,
): (ValidMark | Required<MarkResult>)[] {
  const childrenById = new Map(children.map((child) => [child.id, child]));
  const today = getSchoolDate(now);
  return marks.map((mark) => {
    const { clientId, childId, date } = mark;
    const child = childrenById.get(childId);
    const schoolClass = classes.find(({ id }) => id === (mark.classId ?? child?.classId));
    if (!child || !schoolClass) return { clientId, errorCode: 'NOT_FOUND' };
    if (date > today) return { clientId, errorCode: 'DATE_IN_FUTURE' };
    if (!isEnrolledOn(child, date)) return { clientId, errorCode: 'CHILD_NOT_ENROLLED' };
    return { clientId, timestamp: Date.parse(mark.markedAt), row: buildMarkRow(mark, schoolClass.id, user, now) };
  });
}

/** Keeps the latest mark of each child and date, in the order that `upsertStaffMarks` applies to stored marks. */
function pickLatestRows(marks: ValidMark[]): MarkRow[] {
  const sortedMarks = marks.toSorted(
    (first, second) => first.timestamp - second.timestamp || first.clientId.localeCompare(second.clientId),
  );
  return [...new Map(sortedMarks.map(({ row }) => [`${row.childId}:${row.date}`, row])).values()];
}

/** Each mark is accepted or rejected on its own. The request is a 404 only if none of its children is visible. */
export async function saveMarks(
  dependencies: Dependencies,
  user: CurrentUser,
  marks: NewMark[],
): Promise<{ results: MarkResult[] }> {
  const childIds = [...new Set(marks.map((mark) => mark.childId))];
  const targets = await selectMarkTargets(dependencies.database, user.schoolId, childIds);
  if (targets.children.length === 0) throw new NotFoundError('childId', childIds.join());

  const results = validateMarks(marks, targets, user, dependencies.clock.getTime());
  const validMarks = results.filter((result) => 'row' in result);

  await runInTransaction(dependencies, async (transaction) => {
    const clientIds = validMarks.map((mark) => mark.clientId);
    const claimedIds = await claimClientIds(transaction.database, user.schoolId, clientIds);
    const rows = pickLatestRows(validMarks.filter((mark) => claimedIds.has(mark.clientId)));
    await notifyOfCorrections(transaction, await upsertStaffMarks(transaction.database, rows));
  });
  return { results };
}
