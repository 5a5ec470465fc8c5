import { sendRequest } from '../request';
import type { Schedule, Shift } from '../types';

export function getSchedule(date: string): Promise<Schedule> {
  return sendRequest('get', '/schedule', { query: { date } });
}

export function setShift(userId: string, date: string, body: Shift): Promise<void> {
  return sendRequest('put', '/staff/{userId}/shifts/{date}', { path: { userId, date }, body });
}

export function deleteShift(userId: string, date: string): Promise<void> {
  return sendRequest('delete', '/staff/{userId}/shifts/{date}', { path: { userId, date } });
}

/** Returns the number of shifts that were copied. */
export async function copyPreviousWeek(date: string): Promise<number> {
  return (await sendRequest('post', '/schedule/copy-previous-week', { body: { date } })).copiedCount;
}
