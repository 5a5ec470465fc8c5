export const home = {
  greetings: {
    morning: 'Môre, {{name}}',
    afternoon: 'Middag, {{name}}',
    evening: 'Naand, {{name}}',
  },
  welcome: 'Welkom by Dassie',
  trialHint: 'Met alles in Professioneel',
  waitingForYou: 'Wag vir jou',
  drafts: 'Konsepte',
  returnedToYou: 'Na jou teruggestuur',
  reportsDone: 'Verslae klaar, uit\u00A0{{expectedCount}}',
  ofTotalDone: 'van {{expectedCount}} klaar',
  openReports: '{{submittedCount}} wag · {{draftCount}} aan die gang',
  openAssessments: 'Maak die assesserings oop',
  setupTitle: 'Stel jou skool op',
  setupSteps: {
    hasClass: 'Voeg ’n klas by',
    hasChild: 'Voeg ’n kind by',
    hasTeacher: 'Nooi ’n onderwyser',
    hasGuardian: 'Nooi ’n ouer',
    hasLogo: 'Voeg jou logo by',
  },
};
