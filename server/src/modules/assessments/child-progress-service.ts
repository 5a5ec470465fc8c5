import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { getChild } from '../children/service.ts';
import { getAreaName } from '../skills/areas.ts';
import { selectAreaProgress } from './history-queries.ts';
import type { ChildTermProgress } from './schemas.ts';

/** Lists the terms and areas that have at least one rating, drafts included, newest term first. */
export async function getChildProgress(
  dependencies: Dependencies,
  user: CurrentUser,
  childId: string,
): Promise<{ items: ChildTermProgress[] }> {
  await getChild(dependencies, user, childId);
  const rows = await selectAreaProgress(dependencies.database, childId);
  const items: ChildTermProgress[] = [];
  for (const { year, term, ...counts } of rows.filter((row) => row.ratedCount > 0)) {
    const areaProgress = { ...counts, name: getAreaName(counts.area, user.language) };
    const lastItem = items.at(-1);
    if (lastItem?.year === year && lastItem.term === term) lastItem.areas.push(areaProgress);
    else items.push({ year, term, areas: [areaProgress] });
  }
  return { items };
}
