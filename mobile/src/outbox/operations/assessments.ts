import type { QueryKey } from '@tanstack/react-query';

import { type CommentChanges, saveComments, saveRatings } from '@/api/endpoints/assessments';
import type { Assessment, ClassRatings, RatingChange } from '@/api/types';
import { applyWriteToCache, queryClient } from '@/lib/query-client';

import type { OutboxEntry } from '../types';

export type AssessmentChanges = { ratings: RatingChange[] } | { comments: CommentChanges };

export const CLASS_RATINGS_QUERY_KEY = ['class-ratings'];

export function getAssessmentQueryKey(assessmentId: string): QueryKey {
  return ['assessment', assessmentId];
}

/** An unchanged skill keeps its object identity, so its row does not render again. */
export function applyAssessmentChanges(assessment: Assessment, changes: AssessmentChanges): Assessment {
  if ('comments' in changes) return { ...assessment, ...changes.comments };
  const changesBySkill = new Map(changes.ratings.map(({ skillId, ...change }) => [skillId, change]));
  const areas = assessment.areas.map((area) => ({
    ...area,
    skills: area.skills.map((skill) =>
      changesBySkill.has(skill.id) ? { ...skill, ...changesBySkill.get(skill.id) } : skill,
    ),
  }));
  const ratedCount = areas.flatMap((area) => area.skills).filter((skill) => skill.rating !== null).length;
  return { ...assessment, areas, ratedCount };
}

export function applyChangesToClass(
  classRatings: ClassRatings,
  assessmentId: string,
  changes: AssessmentChanges,
): ClassRatings {
  if ('comments' in changes) return classRatings;
  const children = classRatings.children.map((child) => {
    if (child.assessment?.id !== assessmentId) return child;
    const ratings = [...child.assessment.ratings];
    for (const { skillId, rating } of changes.ratings) {
      const skillIndex = classRatings.skills.findIndex((skill) => skill.id === skillId);
      if (skillIndex !== -1 && rating !== undefined) ratings[skillIndex] = rating;
    }
    return { ...child, assessment: { ...child.assessment, ratings } };
  });
  return { ...classRatings, children };
}

/** Updates the class view that lists the assessment, so that it is not downloaded again after every rating. */
async function cacheClassChanges(assessmentId: string, changes: AssessmentChanges): Promise<void> {
  for (const [queryKey, classRatings] of queryClient.getQueriesData<ClassRatings>({
    queryKey: CLASS_RATINGS_QUERY_KEY,
  })) {
    if (!classRatings?.children.some((child) => child.assessment?.id === assessmentId)) continue;
    await queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, applyChangesToClass(classRatings, assessmentId, changes));
  }
}

export async function sendAssessmentChanges({
  recordId,
  clientId,
  payload,
}: OutboxEntry<AssessmentChanges>): Promise<void> {
  if ('comments' in payload) await saveComments(recordId, clientId, payload.comments);
  else await saveRatings(recordId, clientId, payload.ratings);
  await applyWriteToCache<Assessment>(getAssessmentQueryKey(recordId), (assessment) =>
    applyAssessmentChanges(assessment, payload),
  );
  await cacheClassChanges(recordId, payload);
}
