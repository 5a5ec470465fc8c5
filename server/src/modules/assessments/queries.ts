import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { getSingleRow } from '../../db/rows.ts';
import { type AssessmentRow, assessments, type SkillRatingRow, skillRatings } from '../../db/tables/assessments.ts';
import { type ReportRow, reports } from '../../db/tables/reports.ts';
import { type SkillRow, skills } from '../../db/tables/skills.ts';
import type { SchoolTerm } from '../schools/terms.ts';
import { isLatestVersionInTerm } from './summary-queries.ts';

export async function selectAssessmentRow(database: Database, assessmentId: string): Promise<AssessmentRow> {
  return getSingleRow(await database.select().from(assessments).where(eq(assessments.id, assessmentId)));
}

export function selectTermAssessments(
  database: Database,
  schoolId: string,
  schoolTerm: SchoolTerm,
): Promise<(Pick<ReportRow, 'id' | 'childId' | 'status'> & { templateId: string })[]> {
  return database
    .select({ id: reports.id, childId: reports.childId, status: reports.status, templateId: assessments.templateId })
    .from(assessments)
    .innerJoin(reports, eq(reports.id, assessments.id))
    .where(and(eq(assessments.schoolId, schoolId), isLatestVersionInTerm(schoolTerm)));
}

/** Returns every skill of the assessment in template order, rated or not. */
export function selectAssessedSkills(
  database: Database,
  assessmentId: string,
): Promise<(SkillRow & Pick<SkillRatingRow, 'rating' | 'note'>)[]> {
  return database
    .select({ ...getTableColumns(skills), rating: skillRatings.rating, note: skillRatings.note })
    .from(assessments)
    .crossJoin(sql`unnest(${assessments.skillIds}) with ordinality as listed(skill_id, position)`)
    .innerJoin(skills, eq(skills.id, sql`listed.skill_id`))
    .leftJoin(skillRatings, and(eq(skillRatings.assessmentId, assessments.id), eq(skillRatings.skillId, skills.id)))
    .where(eq(assessments.id, assessmentId))
    .orderBy(sql`listed.position`);
}

export async function insertAssessment(database: Database, values: typeof assessments.$inferInsert): Promise<void> {
  await database.insert(assessments).values(values);
}

export async function updateAssessmentRow(
  database: Database,
  assessmentId: string,
  changes: Partial<AssessmentRow>,
): Promise<void> {
  await database.update(assessments).set(changes).where(eq(assessments.id, assessmentId));
}

export function selectSkillRatings(database: Database, assessmentId: string): Promise<SkillRatingRow[]> {
  return database.select().from(skillRatings).where(eq(skillRatings.assessmentId, assessmentId));
}

export async function upsertSkillRatings(database: Database, rows: SkillRatingRow[]): Promise<void> {
  await database
    .insert(skillRatings)
    .values(rows)
    .onConflictDoUpdate({
      target: [skillRatings.assessmentId, skillRatings.skillId],
      set: { rating: sql`excluded.rating`, note: sql`excluded.note` },
    });
}
