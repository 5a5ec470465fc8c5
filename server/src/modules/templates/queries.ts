import { and, eq, getTableColumns, isNull, or, type Placeholder, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { collateAlphabetically } from '../../db/expressions.ts';
import { cachePreparedQuery } from '../../db/prepared-queries.ts';
import { type TemplateRow, templates } from '../../db/tables/skills.ts';

export type TemplateSummaryRow = Omit<TemplateRow, 'skillIds'> & { skillCount: number };

function isAvailableToSchool(schoolId: string | Placeholder): SQL | undefined {
  return or(isNull(templates.schoolId), eq(templates.schoolId, schoolId));
}

const getTemplateSummariesQuery = cachePreparedQuery((database) => {
  const { skillIds, ...columns } = getTableColumns(templates);
  return database
    .select({ ...columns, skillCount: sql<number>`cardinality(${skillIds})` })
    .from(templates)
    .where(isAvailableToSchool(sql.placeholder('schoolId')))
    .orderBy(
      sql`case when ${templates.schoolId} is not null then ${collateAlphabetically(templates.nameEn)} end`,
      templates.id,
    )
    .prepare('select_template_summaries');
});

/** Returns the school's own templates by name, then the built-in ones from the youngest age. */
export function selectTemplateSummaries(database: Database, schoolId: string): Promise<TemplateSummaryRow[]> {
  return getTemplateSummariesQuery(database).execute({ schoolId });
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

export function upsertTemplates(
  database: Database,
  rows: (typeof templates.$inferInsert)[],
): Promise<{ id: string }[]> {
  return database
    .insert(templates)
    .values(rows)
    .onConflictDoUpdate({
      target: templates.id,
      set: { nameEn: sql`excluded.name_en`, nameAf: sql`excluded.name_af`, skillIds: sql`excluded.skill_ids` },
    })
    .returning({ id: templates.id });
}

export async function deleteTemplateRow(database: Database, templateId: string): Promise<void> {
  await database.delete(templates).where(eq(templates.id, templateId));
}
