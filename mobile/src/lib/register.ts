import type { ChildSummary, ClassRegister, NewMark, RegisterItem, RegisterOverview } from '@/api/types';

export interface RegisterEntry extends RegisterItem {
  /** True while the mark is in the outbox. */
  isPending?: boolean;
}

/** A register with this phone's pending marks applied. */
export interface LocalRegister extends ClassRegister {
  items: RegisterEntry[];
}

export const REGISTER_FILTERS = {
  all: () => true,
  unmarked: ({ status }) => status === null,
  here: ({ status }) => status === 'present' || status === 'late',
  uncollected: ({ status, pickup }) => (status === 'present' || status === 'late') && !pickup,
  absent: ({ status }) => status === 'absent',
} satisfies Record<string, (item: RegisterItem) => boolean>;

export type RegisterFilter = keyof typeof REGISTER_FILTERS;

const UNMARKED = {
  status: null,
  source: null,
  isAutomatic: false,
  time: null,
  reason: null,
  note: null,
  markedAt: null,
  pickup: null,
};

export function countItems(items: RegisterItem[], filter: RegisterFilter): number {
  return items.filter(REGISTER_FILTERS[filter]).length;
}

/** `marks` are oldest first. An item without a newer mark keeps its object identity. */
export function applyMarks(
  register: ClassRegister,
  marks: NewMark[],
  { isPending }: { isPending: boolean },
): LocalRegister {
  const marksByChild = new Map(marks.filter((mark) => mark.date === register.date).map((mark) => [mark.childId, mark]));
  const items = register.items.map((item): RegisterEntry => {
    const mark = marksByChild.get(item.childId);
    if (!mark || (item.markedAt !== null && item.markedAt > mark.markedAt)) return item;
    const { status, markedAt, time = null, reason = null } = mark;
    const pickup = item.pickup && (status === 'absent' || markedAt <= item.pickup.occurredAt) ? item.pickup : null;
    return { ...item, status, markedAt, time, reason, pickup, source: 'staff', isAutomatic: false, isPending };
  });
  return { ...register, items };
}

/** Builds the register of `date` from the Home response and child list of an earlier day. */
export function deriveRegister(
  { registers, closedDays, reportedAbsences }: RegisterOverview,
  activeChildren: ChildSummary[],
  { classId, date }: Pick<ClassRegister, 'classId' | 'date'>,
): ClassRegister | undefined {
  const className = registers.find((register) => register.classId === classId)?.className;
  if (!className) return undefined;
  const items = activeChildren
    .filter((child) => child.classId === classId && child.enrolmentDate <= date)
    .map(({ id: childId, firstName, lastName, photoUrl, allergies }) => {
      const attendance = reportedAbsences.find((absence) => absence.childId === childId && absence.date === date);
      return { ...(attendance ?? UNMARKED), childId, firstName, lastName, photoUrl, allergies };
    });
  return { classId, className, date, closedDay: closedDays.find((day) => day.date === date) ?? null, items };
}

/** A mark is later than the mark and the pickup that it replaces on screen, even if this phone's clock is behind. */
export function getNextMarkedAt({ markedAt, pickup }: RegisterItem, now: Date): string {
  const earliestTimes = [markedAt, pickup?.occurredAt].map((instant) => (instant ? Date.parse(instant) + 1 : 0));
  return new Date(Math.max(now.getTime(), ...earliestTimes)).toISOString();
}
