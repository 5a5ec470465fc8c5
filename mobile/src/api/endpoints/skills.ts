import { revalidateResponse } from '../revalidation';
import type { SkillList } from '../types';

export type VersionedSkillList = SkillList & { etag?: string };

/** The ETag is part of the cached list, so the library is not downloaded again after a restart. */
export async function fetchSkillList(cachedList?: VersionedSkillList): Promise<VersionedSkillList> {
  const { data, etag } = await revalidateResponse(
    { url: '/skills' },
    cachedList && { data: cachedList, etag: cachedList.etag },
  );
  return { ...data, etag };
}
