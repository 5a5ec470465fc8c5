import { and, count, desc, eq, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { assessments, type SkillRatingRow, skillRatings } from '../../db/tables/assessments.ts';
import { reports } from '../../db/tables/reports.ts';
import { skills } from '../../db/tables/skills.ts';
import { hasReportType } from '../reports/queries.ts';
import type { SchoolTerm } from '../schools/terms.ts';
import type { AreaProgress } from './schemas.ts';

function isLatestAssessmentOf(childId: string): SQL | undefined {
  return and(eq(reports.childId, childId), hasReportType('assessment'), reports.isLatestVersion);
}

/** Returns the child's most recent rating of each skill, from any template, optionally of terms before `beforeTerm`. */
export function selectLatestRatings(
  database: Database,
  childId: string,
  skillIds: string[],
  beforeTerm?: SchoolTerm,
): Promise<Pick<SkillRatingRow, 'skillId' | 'rating'>[]> {
  return database
    .selectDistinctOn([skillRatings.skillId], { skillId: skillRatings.skillId, rating: skillRatings.rating })
    .from(reports)
    .innerJoin(assessments, eq(assessments.id, reports.id))
    .innerJoin(skillRatings, eq(skillRatings.assessmentId, reports.id))
    .where(
      and(
        isLatestAssessmentOf(childId),
        isAnyOf(skillRatings.skillId, skillIds),
        isNotNull(skillRatings.rating),
        beforeTerm && sql`(${assessments.year}, ${assessments.term}) < (${beforeTerm.year}, ${beforeTerm.term})`,
      ),
    )
    .orderBy(skillRatings.skillId, desc(assessments.year), desc(assessments.term), desc(reports.sequenceNumber));
}

/** Returns one row per term and area, newest term first. A skill in two of a term's assessments counts once. */
export function selectAreaProgress(
  database: Database,
  childId: string,
): Promise<(SchoolTerm & Omit<AreaProgress, 'name'>)[]> {
  const termSkills = database
    .selectDistinctOn([assessments.year, assessments.term, skills.id], {
      year: assessments.year,
      term: assessments.term,
      skillId: skills.id,
      area: skills.area,
      rating: skillRatings.rating,
    })
    .from(reports)
    .innerJoin(assessments, eq(assessments.id, reports.id))
    .crossJoin(sql`unnest(${assessments.skillIds}) as listed(skill_id)`)
    .innerJoin(skills, eq(skills.id, sql`listed.skill_id`))
    .leftJoin(skillRatings, and(eq(skillRatings.assessmentId, reports.id), eq(skillRatings.skillId, skills.id)))
    .where(isLatestAssessmentOf(childId))
    .orderBy(
      assessments.year,
      assessments.term,
      skills.id,
      desc(isNotNull(skillRatings.rating)),
      desc(reports.sequenceNumber),
    )
    .as('term_skills');
  const { year, term, area, rating, skillId } = termSkills;
  return database
    .select({
      year,
      term,
      area,
      skillCount: count(),
      ratedCount: count(rating),
      emergingCount: sql`count(*) filter (where ${rating} = 'emerging')`.mapWith(Number),
      achievedCount: sql`count(*) filter (where ${rating} = 'achieved')`.mapWith(Number),
    })
    .from(termSkills)
    .groupBy(year, term, area)
    .orderBy(desc(year), desc(term), sql`min(${skillId}::text)`);
}
