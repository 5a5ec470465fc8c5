import type { Dependencies } from '../../dependencies.ts';
import { SKILL_AREAS } from './areas.ts';
import { selectSkills } from './queries.ts';
import type { SkillList } from './schemas.ts';

export async function listSkills({ database }: Dependencies): Promise<SkillList> {
  return { items: await selectSkills(database), areas: SKILL_AREAS };
}
