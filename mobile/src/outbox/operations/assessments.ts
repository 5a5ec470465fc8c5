import type { QueryKey } from '@tanstack/react-query';

import { type CommentChanges, saveComments, saveRatings } from '@/api/endpoints/assessments';
import type { Assessment, RatingChange } from '@/api/types';
import { applyWriteToCache } from '@/lib/query-client';

import type { OutboxEntry } from '../types';

export type AssessmentChanges = { ratings: RatingChange[] } | { comments: CommentChanges };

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
}
