export const redFlags = {
  title: 'Red flags',
  new: 'New red flag',
  general: 'General concern',
  raiseOn: 'Raise a red flag on: {{skill}}',
  openOn: 'Open the red flag on: {{skill}}',
  raisedBy: 'Red flag by {{name}}',
  description: 'What concerns you',
  descriptionPlaceholder: 'What have you seen, how often, and since when?',
  status: 'Status',
  statuses: { unresolved: 'Current', open: 'Open', monitoring: 'Monitoring', resolved: 'Resolved' },
  forParents: 'For the parents',
  suggestionIn: 'Suggestion in {{language}}',
  skillSuggestionHint:
    'Suggest what to try at home, never a diagnosis. Until this is resolved, parents read it in each new approved report that has this skill.',
  generalSuggestionHint:
    'Suggest what to try at home, never a diagnosis. Until this is resolved, parents read it in each new approved progress report.',
  emptyTitle: 'No red flags here',
  emptyMessage: 'Flag a skill in an assessment, or add a concern about a child’s development.',
  deleteTitle: 'Delete this red flag?',
  deleteMessage: 'To keep it on record, mark it as resolved instead.',
};
