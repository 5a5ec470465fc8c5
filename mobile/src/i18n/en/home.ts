export const home = {
  greetings: {
    morning: 'Morning, {{name}}',
    afternoon: 'Afternoon, {{name}}',
    evening: 'Evening, {{name}}',
  },
  welcome: 'Welcome to Dassie',
  trialHint: 'With everything in Professional',
  waitingForYou: 'Waiting for you',
  drafts: 'Drafts to finish',
  returnedToYou: 'Returned to you',
  reportsDone: 'Reports done, out\u00A0of\u00A0{{expectedCount}}',
  ofTotalDone: 'of {{expectedCount}} done',
  openReports: '{{submittedCount}} waiting · {{draftCount}} in progress',
  openAssessments: 'Open the assessments',
  setupTitle: 'Set up your school',
  setupSteps: {
    hasClass: 'Add a class',
    hasChild: 'Add a child',
    hasTeacher: 'Invite a teacher',
    hasGuardian: 'Invite a parent',
    hasLogo: 'Add your logo',
  },
};
