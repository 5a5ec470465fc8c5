export const ai = {
  write: 'Skryf met KI',
  writeAgain: 'Skryf weer',
  draft: 'KI-konsep',
  pleaseReview: 'KI-konsep: lees dit eers na',
  useDraft: 'Gebruik dié teks',
  replaceText: 'Vervang my teks',
  addToText: 'Voeg by',
};
