export const assessments = {
  title: 'Progress report',
  term: 'Term {{term}}, {{year}}',
  teacher: 'Teacher: {{name}}',
  comment: 'Teacher’s comment',
  commentInOtherLanguage: 'Teacher’s comment (in Afrikaans)',
  achievedCount: '{{achievedCount}} of {{skillCount}}',
  ratings: { achieved: 'Achieved', emerging: 'Emerging', not_yet: 'Not yet', not_observed: 'Not observed' },
};
