import type { SkillRow } from '../../db/tables/skills.ts';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import { SKILL_AREAS } from './areas.ts';
import { SKILL_LIBRARY } from './library.ts';
import { selectSkillsByIds } from './queries.ts';
import type { SkillList } from './schemas.ts';

export const SKILL_LIST: SkillList = {
  items: SKILL_LIBRARY.toSorted((first, second) => first.id.localeCompare(second.id)),
  areas: SKILL_AREAS,
};

/** Returns the skills in the order of `skillIds`, and throws a 404 error for an unknown id. */
export async function getSkills({ database }: Dependencies, skillIds: string[]): Promise<SkillRow[]> {
  const skillsById = new Map((await selectSkillsByIds(database, skillIds)).map((skill) => [skill.id, skill]));
  return skillIds.map((skillId) => {
    const skill = skillsById.get(skillId);
    if (!skill) throw new NotFoundError('skillId', skillId);
    return skill;
  });
}
