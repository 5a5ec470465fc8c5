import { sendRequest } from '../request';
import type { School, SchoolChanges, TermDates } from '../types';

export function getSchool(): Promise<School> {
  return sendRequest('get', '/school', {});
}

export function updateSchool(body: SchoolChanges): Promise<School> {
  return sendRequest('patch', '/school', { body });
}

export function removeLogo(): Promise<void> {
  return sendRequest('delete', '/school/logo', {});
}

export function getTermDates(year: number): Promise<TermDates> {
  return sendRequest('get', '/school/terms/{year}', { path: { year } });
}

export function setTermDates(year: number, body: TermDates): Promise<void> {
  return sendRequest('put', '/school/terms/{year}', { path: { year }, body });
}

export function closeSchool(schoolName: string): Promise<void> {
  return sendRequest('post', '/school/close', { body: { schoolName } });
}

export function reopenSchool(): Promise<void> {
  return sendRequest('post', '/school/reopen', {});
}
