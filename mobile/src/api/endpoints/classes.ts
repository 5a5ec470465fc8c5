import { revalidateResource, sendRequest } from '../request';
import type { ArchivedClass, ClassSummary, NewClass, SchoolClass } from '../types';

export async function listClasses(): Promise<ClassSummary[]> {
  return (await revalidateResource('/classes', {})).items;
}

export async function listArchivedClasses(): Promise<ArchivedClass[]> {
  return (await sendRequest('get', '/classes/archived', {})).items;
}

export function createClass(body: NewClass): Promise<SchoolClass> {
  return sendRequest('post', '/classes', { body });
}

export function updateClass(classId: string, body: NewClass): Promise<SchoolClass> {
  return sendRequest('patch', '/classes/{classId}', { path: { classId }, body });
}

export function archiveClass(classId: string): Promise<void> {
  return sendRequest('delete', '/classes/{classId}', { path: { classId } });
}
