import { createPage, type Page } from '../../db/pagination.ts';
import type { RedFlagRow } from '../../db/tables/red-flags.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import { assertAuthorOrPrincipal } from '../accounts/authorship.ts';
import type { GeneratedText } from '../ai/schemas.ts';
import { generateDraft } from '../ai/service.ts';
import { selectLatestRatings } from '../assessments/history-queries.ts';
import { getChild } from '../children/service.ts';
import { lockSchool } from '../schools/queries.ts';
import { getSkills } from '../skills/service.ts';
import {
  deleteRedFlagRow,
  findRedFlag,
  insertRedFlag,
  selectRedFlagPage,
  selectUnresolvedRedFlags,
  updateRedFlagRow,
} from './queries.ts';
import type { NewRedFlag, RedFlag, RedFlagChanges, RedFlagFilter, SuggestionRequest } from './schemas.ts';

export async function listRedFlags(
  dependencies: Dependencies,
  user: CurrentUser,
  filter: RedFlagFilter,
): Promise<Page<RedFlag>> {
  if (filter.childId) await getChild(dependencies, user, filter.childId);
  return createPage(await selectRedFlagPage(dependencies.database, user, filter));
}

export async function getRedFlag(
  { database }: Dependencies,
  user: CurrentUser,
  redFlagId: string,
): Promise<RedFlagRow & RedFlag> {
  const redFlag = await findRedFlag(database, user, redFlagId);
  if (!redFlag) throw new NotFoundError('redFlagId', redFlagId);
  return redFlag;
}

/** Runs `writeRow`, which returns the flag's id, and rolls it back if the skill then has two unresolved flags. */
function saveRedFlag(
  dependencies: Dependencies,
  user: CurrentUser,
  writeRow: (transaction: Dependencies) => Promise<string>,
): Promise<RedFlag> {
  return runInTransaction(dependencies, async (transaction) => {
    await lockSchool(transaction.database, user.schoolId);
    const redFlag = await getRedFlag(transaction, user, await writeRow(transaction));
    const { childId, skillId } = redFlag;
    const unresolvedFlags = await selectUnresolvedRedFlags(transaction.database, childId);
    if (skillId && unresolvedFlags.filter((row) => row.skillId === skillId).length > 1) {
      throw new ApiError('RED_FLAG_EXISTS', `childId=${childId} already has an unresolved flag for skillId=${skillId}`);
    }
    return redFlag;
  });
}

export function createRedFlag(dependencies: Dependencies, user: CurrentUser, newRedFlag: NewRedFlag): Promise<RedFlag> {
  const { childId, skillId } = newRedFlag;
  return saveRedFlag(dependencies, user, async (transaction) => {
    const { status } = await getChild(transaction, user, childId);
    if (status === 'archived') throw new ApiError('CHILD_ARCHIVED', `childId=${childId} is archived`);
    if (skillId) await getSkills(transaction, [skillId]);
    const { id } = await insertRedFlag(transaction.database, {
      ...newRedFlag,
      schoolId: user.schoolId,
      authorId: user.id,
      createdAt: transaction.clock.getTime(),
    });
    return id;
  });
}

export function updateRedFlag(
  dependencies: Dependencies,
  user: CurrentUser,
  redFlagId: string,
  changes: RedFlagChanges,
): Promise<RedFlag> {
  return saveRedFlag(dependencies, user, async (transaction) => {
    await getRedFlag(transaction, user, redFlagId);
    await updateRedFlagRow(transaction.database, redFlagId, changes);
    return redFlagId;
  });
}

export async function deleteRedFlag(dependencies: Dependencies, user: CurrentUser, redFlagId: string): Promise<void> {
  assertAuthorOrPrincipal(user, await getRedFlag(dependencies, user, redFlagId));
  await deleteRedFlagRow(dependencies.database, redFlagId);
}

/** Takes the flag's child and skill, not its id, so that the form can offer a suggestion before the flag is saved. */
export async function generateSuggestion(
  dependencies: Dependencies,
  user: CurrentUser,
  { childId, skillId, language }: SuggestionRequest,
): Promise<GeneratedText> {
  const child = await getChild(dependencies, user, childId);
  const skillRows = await getSkills(dependencies, [skillId]);
  const [latest] = await selectLatestRatings(dependencies.database, childId, [skillId]);
  const skills = skillRows.map((skill) => ({ ...skill, rating: latest?.rating ?? null }));
  return generateDraft(dependencies, user, { purpose: 'parent_suggestion', child, skills, language });
}
