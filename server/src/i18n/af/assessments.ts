export const assessments = {
  title: 'Vorderingsverslag',
  term: 'Kwartaal {{term}}, {{year}}',
  teacher: 'Onderwyser: {{name}}',
  comment: 'Onderwyser se opmerking',
  commentInOtherLanguage: 'Onderwyser se opmerking (in Engels)',
  achievedCount: '{{achievedCount}} van {{skillCount}}',
  ratings: { achieved: 'Bemeester', emerging: 'Ontluikend', not_yet: 'Nog nie', not_observed: 'Nie waargeneem nie' },
};
