import { applyAssessmentChanges } from '@/outbox/operations/assessments';

const assessment = {
  ratedCount: 0,
  areas: [
    {
      skills: [
        { id: 'a', rating: null, note: 'Up to twelve' },
        { id: 'b', rating: null, note: null },
      ],
    },
  ],
};
const changedAssessment = applyAssessmentChanges(assessment, { ratings: [{ skillId: 'a', rating: 'achieved' }] });

it('keeps the note of a skill that is rated', () => {
  expect(changedAssessment.areas[0].skills[0]).toEqual({ id: 'a', rating: 'achieved', note: 'Up to twelve' });
});

it('keeps the identity of an unchanged skill', () => {
  expect(changedAssessment.areas[0].skills[1]).toBe(assessment.areas[0].skills[1]);
});

it('updates ratedCount', () => {
  expect(changedAssessment.ratedCount).toBe(1);
});
