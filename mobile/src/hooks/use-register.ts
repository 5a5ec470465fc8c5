import { useQueries, type UseQueryOptions } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useIsFocused } from 'expo-router';

import { getRegister } from '@/api/endpoints/attendance';
import type { ChildSummary, ClassRegister, NewMark, RegisterItem, StaffHome } from '@/api/types';
import { getCurrentTime, getSchoolDate, getSchoolTime } from '@/lib/clock';
import { formatFullName } from '@/lib/names';
import { queryClient } from '@/lib/query-client';
import { STAFF_HOME_QUERY_KEY } from '@/lib/query-keys';
import { applyMarks, deriveRegister, getNextMarkedAt, type LocalRegister } from '@/lib/register';
import { getRegisterQueryKey } from '@/lib/register-cache';
import type { QueuedMark } from '@/outbox/operations/attendance';
import { enqueueWrites } from '@/outbox/outbox';

import type { ScreenQuery } from './types';
import { usePendingWrites } from './use-outbox';
import { useScreenQuery } from './use-screen-query';

export type RegisterReference = Pick<ClassRegister, 'classId' | 'date'>;
export type MarkValues = Pick<NewMark, 'status' | 'time' | 'reason'>;

const POLL_INTERVAL_MS = 8000;

/** A past date is not derived: it would show children as unmarked who have marks. */
function deriveTodaysRegister(reference: RegisterReference): ClassRegister | undefined {
  const home = queryClient.getQueryData<StaffHome>(STAFF_HOME_QUERY_KEY);
  const activeChildren = queryClient.getQueryData<ChildSummary[]>(['children', 'active']);
  if (!home || !activeChildren || reference.date !== getSchoolDate()) return undefined;
  return deriveRegister(home.attendance, activeChildren, reference);
}

function createRegisterQuery(reference: RegisterReference): UseQueryOptions<ClassRegister> {
  return {
    queryKey: getRegisterQueryKey(reference),
    queryFn: () => getRegister(reference.classId, reference.date),
    initialData: () => deriveTodaysRegister(reference),
    initialDataUpdatedAt: 0,
  };
}

/** Polls, so that marks from other phones appear. */
export function useRegister(reference: RegisterReference): ScreenQuery<LocalRegister> {
  const query = useScreenQuery({ ...createRegisterQuery(reference), staleTime: 0, refetchInterval: POLL_INTERVAL_MS });
  const pendingMarks = usePendingWrites('markAttendance', reference.date);
  return { ...query, data: query.data && applyMarks(query.data, pendingMarks, { isPending: true }) };
}

/** Sends no request: loading the staff Home caches the register of each class. */
export function useCachedRegisters(classes: { id: string }[], date: string): LocalRegister[] {
  const queries = useQueries({
    queries: classes.map(({ id: classId }) => ({ ...createRegisterQuery({ classId, date }), enabled: false })),
    subscribed: useIsFocused(),
  });
  const pendingMarks = usePendingWrites('markAttendance', date);
  return queries.flatMap(({ data }) => (data ? [applyMarks(data, pendingMarks, { isPending: true })] : []));
}

/** Changing late to present keeps the arrival time. Changing present to late means that the child has only now arrived. */
function getMarkDefaults(item: RegisterItem, { status }: MarkValues, currentTime: string | null): Partial<MarkValues> {
  if (status === 'absent') return { reason: item.reason };
  return { time: status === 'present' ? (item.time ?? currentTime) : currentTime };
}

/** Queues one mark per item. */
export function markChildren(
  { classId, date }: RegisterReference,
  items: RegisterItem[],
  values: MarkValues,
): Promise<void> {
  const queryKey = getRegisterQueryKey({ classId, date });
  // Setting a derived register persists it, so that marks sent after a restart have a register to be applied to.
  if (queryClient.getQueryState(queryKey)?.dataUpdatedAt === 0) {
    queryClient.setQueryData<ClassRegister>(queryKey, (register) => register);
  }

  const now = getCurrentTime();
  const currentTime = date === getSchoolDate(now) ? getSchoolTime(now) : null;
  const writes = items.map((item) => {
    const clientId = randomUUID();
    const defaults = getMarkDefaults(item, values, currentTime);
    const markedAt = getNextMarkedAt(item, now);
    const payload: QueuedMark = { clientId, classId, date, childId: item.childId, markedAt, ...defaults, ...values };
    return { clientId, recordId: date, label: formatFullName(item), payload };
  });
  return enqueueWrites('markAttendance', writes);
}
