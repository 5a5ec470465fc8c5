import { sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { type SkillRow, skills } from '../../db/tables/skills.ts';

export function selectSkillsByIds(database: Database, skillIds: string[]): Promise<SkillRow[]> {
  return database.select().from(skills).where(isAnyOf(skills.id, skillIds));
}

export async function upsertSkills(database: Database, rows: SkillRow[]): Promise<void> {
  await database
    .insert(skills)
    .values(rows)
    .onConflictDoUpdate({
      target: skills.id,
      set: { area: sql`excluded.area`, textEn: sql`excluded.text_en`, textAf: sql`excluded.text_af` },
    });
}
