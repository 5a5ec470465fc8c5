export const ai = {
  write: 'Write with AI',
  writeAgain: 'Write again',
  draft: 'AI draft',
  pleaseReview: 'AI draft: please review',
  useDraft: 'Use this text',
  replaceText: 'Replace my text',
  addToText: 'Add below',
};
