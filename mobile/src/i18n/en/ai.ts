export const ai = {
  write: 'Write with AI',
  writeAgain: 'Write again',
  draft: 'AI draft',
  pleaseReview: 'AI draft: please review',
  editHint: 'Change anything that isn’t right',
  useDraft: 'Use this text',
  replaceText: 'Replace my text',
  addToText: 'Add below',
  decideFirst: 'Use this text or discard it first.',
  unusedTitle: 'Send without the AI draft?',
  unusedMessage: 'You haven’t used the draft yet, so it won’t be in the report.',
  sendWithout: 'Send without it',
};
