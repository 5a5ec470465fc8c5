import { sendRequest } from '../request';
import type { CalendarYear, Closure, NewClosure } from '../types';

export function getCalendarYear(year: number): Promise<CalendarYear> {
  return sendRequest('get', '/school/calendar/{year}', { path: { year } });
}

export function createClosure(body: NewClosure): Promise<Closure> {
  return sendRequest('post', '/school/closures', { body });
}

export function deleteClosure(closureId: string): Promise<void> {
  return sendRequest('delete', '/school/closures/{closureId}', { path: { closureId } });
}
