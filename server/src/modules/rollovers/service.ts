import { randomUUID } from 'node:crypto';

import type { RolloverRow } from '../../db/tables/rollovers.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import { getSchoolDate, getYearOfDate } from '../../lib/school-time.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { selectChildren } from '../children/queries.ts';
import { selectOpenClasses } from '../classes/queries.ts';
import { lockSchool } from '../schools/queries.ts';
import { getCurrentTerm } from '../schools/terms.ts';
import { applyClassChanges, type ClassChanges } from './class-queries.ts';
import { insertRollover, selectRollovers, updateChildRows } from './queries.ts';
import { planRollover, type RolloverContext, type RolloverPlan, type SourceClass } from './rollover-plan.ts';
import type { NewRollover, RolloverPreview } from './schemas.ts';

const LAST_TERM = 4;

type LoadedContext = RolloverContext & { rollovers: RolloverRow[] };

/** Its statements run in sequence, as `database` can be a transaction. */
async function loadRolloverContext({ database, clock }: Dependencies, user: CurrentUser): Promise<LoadedContext> {
  return {
    school: user.school,
    language: user.language,
    today: getSchoolDate(clock.getTime()),
    openClasses: await selectOpenClasses(database, user.schoolId),
    children: await selectChildren(database, user, { status: 'active' }),
    rollovers: await selectRollovers(database, user.schoolId),
  };
}

/** Returns the classes whose year has begun and has not been rolled over. */
function listDueClasses({ openClasses, rollovers, today }: LoadedContext): RolloverContext['openClasses'] {
  return openClasses.filter(
    ({ year }) => year <= getYearOfDate(today) && !rollovers.some(({ fromYear }) => fromYear === year),
  );
}

export async function previewRollover(dependencies: Dependencies, user: CurrentUser): Promise<RolloverPreview> {
  const context = await loadRolloverContext(dependencies, user);
  const lastRollover = context.rollovers[0] ?? null;
  const dueClasses = listDueClasses(context).filter(({ id }) => context.children.some(({ classId }) => classId === id));
  if (dueClasses.length === 0) return { plan: null, lastRollover };

  const fromYear = Math.min(...dueClasses.map(({ year }) => year));
  const { year, term } = getCurrentTerm(user.school, dependencies.clock.getTime());
  return { plan: { ...planRollover(fromYear, context), isEarly: year === fromYear && term < LAST_TERM }, lastRollover };
}

function applyOverrides(plan: RolloverPlan, overrides: NewRollover['overrides'] = []): RolloverPlan {
  for (const { childId, targetKey } of overrides) {
    if (!plan.children.some(({ id }) => id === childId)) throw new NotFoundError('childId', childId);
    if (targetKey !== null && !plan.targetClasses.some(({ key }) => key === targetKey)) {
      throw new NotFoundError('targetKey', targetKey);
    }
  }
  const children = plan.children.map((child) => {
    const override = overrides.findLast(({ childId }) => childId === child.id);
    return override ? { ...child, targetKey: override.targetKey } : child;
  });
  return { ...plan, children };
}

function listChildIds({ children }: RolloverPlan, targetKey: string | null): string[] {
  return children.filter((child) => child.targetKey === targetKey).map(({ id }) => id);
}

/** Staff keep their class. If it is left empty and its children go to a generated class, which has no staff, they follow. */
function getStaffTargetKey(plan: RolloverPlan, { successor, nextBandTarget }: SourceClass): string {
  const followsChildren =
    nextBandTarget?.origin === 'generated' &&
    listChildIds(plan, nextBandTarget.key).length > 0 &&
    listChildIds(plan, successor.key).length === 0;
  return followsChildren ? nextBandTarget.key : successor.key;
}

function buildClassChanges(schoolId: string, plan: RolloverPlan): ClassChanges {
  const archivedClassIds = plan.sourceClasses.map(({ id }) => id);
  const changes: ClassChanges = { newClasses: [], childMoves: [], staffMoves: [], archivedClassIds };
  for (const { key, origin, ...values } of plan.targetClasses) {
    const childIds = listChildIds(plan, key);
    if (origin === 'generated' && childIds.length === 0) continue;
    const toClassId = origin === 'existing' ? key : randomUUID();
    if (origin !== 'existing') changes.newClasses.push({ ...values, id: toClassId, schoolId, year: plan.fromYear + 1 });
    const staffSources = plan.sourceClasses.filter((source) => getStaffTargetKey(plan, source) === key);
    changes.childMoves.push(...childIds.map((id) => ({ id, toClassId })));
    changes.staffMoves.push(...staffSources.map(({ id }) => ({ id, toClassId })));
  }
  return changes;
}

export function runRollover(
  dependencies: Dependencies,
  user: CurrentUser,
  { fromYear, overrides }: NewRollover,
): Promise<RolloverRow> {
  const { schoolId } = user;
  return runInTransaction(dependencies, async (transaction) => {
    const { database } = transaction;
    await lockSchool(database, schoolId);
    const context = await loadRolloverContext(transaction, user);
    const date = context.today;
    if (context.rollovers.some((rollover) => rollover.fromYear === fromYear)) {
      throw new ApiError('ROLLOVER_ALREADY_DONE', `fromYear=${fromYear} was already rolled over`);
    }
    if (!listDueClasses(context).some(({ year }) => year === fromYear)) {
      throw new ApiError('ROLLOVER_NOT_DUE', `fromYear=${fromYear} has no open class, or begins after today=${date}`);
    }

    const plan = applyOverrides(planRollover(fromYear, context), overrides);
    await applyClassChanges(database, schoolId, buildClassChanges(schoolId, plan));
    const archivedIds = listChildIds(plan, null);
    await updateChildRows(database, archivedIds, { status: 'archived', leavingDate: date });

    const archivedCount = archivedIds.length;
    const rollover = { schoolId, fromYear, date, archivedCount, movedCount: plan.children.length - archivedCount };
    const moves = plan.children.map(({ id, classId }) => ({ schoolId, childId: id, fromClassId: classId, date }));
    await insertRollover(database, rollover, moves);
    await recordAuditEvents(transaction, user, [{ action: 'rollover_completed' }]);
    return rollover;
  });
}
