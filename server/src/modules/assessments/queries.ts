import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { cachePreparedQuery } from '../../db/prepared-queries.ts';
import { getSingleRow } from '../../db/rows.ts';
import { type AssessmentRow, assessments, type SkillRatingRow, skillRatings } from '../../db/tables/assessments.ts';
import { children } from '../../db/tables/children.ts';
import { type ReportRow, reports } from '../../db/tables/reports.ts';
import { type SkillRow, skills } from '../../db/tables/skills.ts';
import type { Rating } from '../../lib/enums.ts';
import type { SchoolTerm } from '../schools/terms.ts';
import { isLatestVersionInTerm } from './summary-queries.ts';

export async function selectAssessmentRow(database: Database, assessmentId: string): Promise<AssessmentRow> {
  return getSingleRow(await database.select().from(assessments).where(eq(assessments.id, assessmentId)));
}

const getTermAssessmentsQuery = cachePreparedQuery((database) =>
  database
    .select({ id: reports.id, childId: reports.childId, status: reports.status, templateId: assessments.templateId })
    .from(assessments)
    .innerJoin(reports, eq(reports.id, assessments.id))
    .where(
      isLatestVersionInTerm(sql.placeholder('schoolId'), {
        year: sql.placeholder('year'),
        term: sql.placeholder('term'),
      }),
    )
    .prepare('select_term_assessments'),
);

export function selectTermAssessments(
  database: Database,
  schoolId: string,
  schoolTerm: SchoolTerm,
): Promise<(Pick<ReportRow, 'id' | 'childId' | 'status'> & { templateId: string })[]> {
  return getTermAssessmentsQuery(database).execute({ schoolId, ...schoolTerm });
}

const getChildClassesQuery = cachePreparedQuery((database) =>
  database
    .select({ childId: children.id, classId: children.classId })
    .from(children)
    .where(and(eq(children.schoolId, sql.placeholder('schoolId')), eq(children.status, 'active')))
    .prepare('select_active_child_classes'),
);

export function selectActiveChildClasses(
  database: Database,
  schoolId: string,
): Promise<{ childId: string; classId: string }[]> {
  return getChildClassesQuery(database).execute({ schoolId });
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

export async function insertAssessments(database: Database, rows: (typeof assessments.$inferInsert)[]): Promise<void> {
  await database.insert(assessments).values(rows);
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

export interface RatedReport extends ReportRow {
  skillIds: string[];
  /** Null if no skill was rated. */
  ratingsBySkill: Record<string, Rating | null> | null;
}

/** Returns the latest version of each assessment of one class, template and term. */
export function selectRatedReports(
  database: Database,
  schoolId: string,
  { classId, templateId, ...schoolTerm }: SchoolTerm & { classId: string; templateId: string },
): Promise<RatedReport[]> {
  return database
    .select({
      ...getTableColumns(reports),
      skillIds: assessments.skillIds,
      ratingsBySkill: sql<RatedReport['ratingsBySkill']>`(
        select json_object_agg(${skillRatings.skillId}, ${skillRatings.rating})
        from ${skillRatings} where ${skillRatings.assessmentId} = ${reports.id}
      )`,
    })
    .from(assessments)
    .innerJoin(reports, eq(reports.id, assessments.id))
    .innerJoin(children, eq(children.id, reports.childId))
    .where(
      and(
        eq(assessments.templateId, templateId),
        eq(children.classId, classId),
        isLatestVersionInTerm(schoolId, schoolTerm),
      ),
    );
}
