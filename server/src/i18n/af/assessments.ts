export const assessments = {
  title: 'Vorderingsverslag',
  term: 'Kwartaal {{term}}, {{year}}',
  teacher: 'Onderwyser: {{name}}',
  comment: 'Onderwyser se opmerking',
  inOtherLanguage: '{{heading}} (in Engels)',
  suggestions: 'Idees om tuis te probeer',
  generalSuggestion: 'Van die onderwyser',
  achievedCount: '{{achievedCount}} van {{skillCount}} bemeester',
  ratings: { achieved: 'Bemeester', emerging: 'Ontluikend', not_yet: 'Nog nie', not_observed: 'Nie waargeneem nie' },
};
