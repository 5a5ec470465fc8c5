import type { RolloverChild, RolloverPlan, RolloverTargetClass } from '@/api/types';

/** The targets that the principal changed, by child id. Null archives the child. */
export type TargetOverrides = Map<string, string | null>;

export interface Move {
  child: RolloverChild;
  /** Undefined if the child is archived. */
  target: RolloverTargetClass | undefined;
  outcome: 'moved' | 'retained' | 'archived';
  isTooYoung: boolean;
}

export function listMoves(
  { children, sourceClasses, targetClasses }: RolloverPlan,
  overrides: TargetOverrides,
): Move[] {
  return children.map((child) => {
    const targetKey = overrides.has(child.id) ? overrides.get(child.id) : child.targetKey;
    const target = targetClasses.find(({ key }) => key === targetKey);
    if (!target) return { child, target, outcome: 'archived', isTooYoung: false };
    const isRetained = sourceClasses.some(({ id, ageBand }) => id === child.classId && ageBand === target.ageBand);
    return {
      child,
      target,
      outcome: isRetained ? 'retained' : 'moved',
      isTooYoung: child.tooYoungFor.includes(target.ageBand),
    };
  });
}

/** Drops the overrides whose child or class a refreshed `plan` no longer has. */
export function filterValidOverrides(
  { children, targetClasses }: RolloverPlan,
  overrides: TargetOverrides,
): TargetOverrides {
  return new Map(
    [...overrides].filter(
      ([childId, targetKey]) =>
        children.some(({ id }) => id === childId) &&
        (targetKey === null || targetClasses.some(({ key }) => key === targetKey)),
    ),
  );
}

export function countOutcomes(moves: Move[]): Record<`${Move['outcome']}Count`, number> {
  const countMoves = (outcome: Move['outcome']): number => moves.filter((move) => move.outcome === outcome).length;
  return {
    movedCount: countMoves('moved'),
    retainedCount: countMoves('retained'),
    archivedCount: countMoves('archived'),
  };
}
