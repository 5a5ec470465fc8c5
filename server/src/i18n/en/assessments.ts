export const assessments = {
  title: 'Progress report',
  term: 'Term {{term}}, {{year}}',
  teacher: 'Teacher: {{name}}',
  comment: 'Teacher’s comment',
  inOtherLanguage: '{{heading}} (in Afrikaans)',
  suggestions: 'Ideas to try at home',
  generalSuggestion: 'From the teacher',
  achievedCount: '{{achievedCount}} of {{skillCount}} achieved',
  ratings: { achieved: 'Achieved', emerging: 'Emerging', not_yet: 'Not yet', not_observed: 'Not observed' },
};
