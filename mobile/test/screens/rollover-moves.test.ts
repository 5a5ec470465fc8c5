import { countOutcomes, filterValidOverrides, listMoves } from '@/screens/rollover/moves';

const PLAN = {
  sourceClasses: [{ id: 'meerkats', ageBand: '3-4y' }],
  targetClasses: [
    { key: 'meerkats', ageBand: '3-4y' },
    { key: 'owls', ageBand: '4-5y' },
  ],
  children: [{ id: 'mia', classId: 'meerkats', targetKey: 'owls', tooYoungFor: ['4-5y'] }],
};

it('points out a child who is too young for the default class', () => {
  expect(listMoves(PLAN, new Map())).toMatchObject([{ outcome: 'moved', isTooYoung: true }]);
});

it('no longer points out a child who is kept back', () => {
  expect(listMoves(PLAN, new Map([['mia', 'meerkats']]))).toMatchObject([{ outcome: 'retained', isTooYoung: false }]);
});

it('counts a child whose override is null as archived', () => {
  const moves = listMoves(PLAN, new Map([['mia', null]]));

  expect(countOutcomes(moves)).toEqual({ movedCount: 0, retainedCount: 0, archivedCount: 1 });
});

it.each([
  ['child', ['ben', 'owls']],
  ['class', ['mia', 'robins']],
])('drops an override whose %s the plan no longer has', (_record, override) => {
  expect(filterValidOverrides(PLAN, new Map([override])).size).toBe(0);
});
