export const ai = {
  write: 'Skryf met KI',
  writeAgain: 'Skryf weer',
  draft: 'KI-konsep',
  pleaseReview: 'KI-konsep: lees dit eers na',
  editHint: 'Verander wat nie reg is nie',
  useDraft: 'Gebruik dié teks',
  replaceText: 'Vervang my teks',
  addToText: 'Voeg by',
  decideFirst: 'Gebruik eers dié teks, of gooi dit weg.',
  unusedTitle: 'Dien sonder die KI-konsep in?',
  unusedMessage: 'Jy het die konsep nog nie gebruik nie, dus sal dit nie in die verslag wees nie.',
  sendWithout: 'Dien daarsonder in',
};
