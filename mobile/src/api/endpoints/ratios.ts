import { revalidateResource, sendRequest } from '../request';
import type { Ratios } from '../types';

export function getRatios(): Promise<Ratios> {
  return revalidateResource('/ratios', {});
}

export function assignClassForToday(userId: string, classId: string | null): Promise<void> {
  return sendRequest('put', '/staff/{userId}/class-today', { path: { userId }, body: { classId } });
}
