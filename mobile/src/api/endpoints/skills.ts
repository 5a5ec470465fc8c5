import { httpClient } from '../http-client';
import type { SkillList } from '../types';

export type VersionedSkillList = SkillList & { etag?: string };

/** Downloads the library, or returns `cachedList` if the server confirms its ETag. */
export async function fetchSkillList(cachedList?: VersionedSkillList): Promise<VersionedSkillList> {
  const response = await httpClient.get<SkillList>('/skills', {
    // Without `Cache-Control`, an HTTP stack may add `no-cache` to a conditional request, which rules out a 304.
    headers: cachedList?.etag ? { 'If-None-Match': cachedList.etag, 'Cache-Control': 'max-age=0' } : {},
    validateStatus: (status) => status === 200 || status === 304,
  });
  if (response.status === 304 && cachedList) return cachedList;
  const etag: unknown = response.headers.etag;
  return { ...response.data, etag: typeof etag === 'string' ? etag : undefined };
}
