import { and, eq, getTableColumns, isNull, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { type TemplateRow, templates } from '../../db/tables/skills.ts';

export type TemplateSummaryRow = Omit<TemplateRow, 'skillIds'> & { skillCount: number };

function isAvailableToSchool(schoolId: string): SQL | undefined {
  return or(isNull(templates.schoolId), eq(templates.schoolId, schoolId));
}

export function selectTemplateSummaries(database: Database, schoolId: string): Promise<TemplateSummaryRow[]> {
  const { skillIds, ...columns } = getTableColumns(templates);
  return database
    .select({ ...columns, skillCount: sql<number>`cardinality(${skillIds})` })
    .from(templates)
    .where(isAvailableToSchool(schoolId))
    .orderBy(templates.id);
}

export async function findTemplate(
  database: Database,
  schoolId: string,
  templateId: string,
): Promise<TemplateRow | undefined> {
  const [template] = await database
    .select()
    .from(templates)
    .where(and(eq(templates.id, templateId), isAvailableToSchool(schoolId)));
  return template;
}

export async function upsertBuiltInTemplates(database: Database, rows: TemplateRow[]): Promise<void> {
  await database
    .insert(templates)
    .values(rows)
    .onConflictDoUpdate({
      target: templates.id,
      set: { nameEn: sql`excluded.name_en`, nameAf: sql`excluded.name_af`, skillIds: sql`excluded.skill_ids` },
    });
}
