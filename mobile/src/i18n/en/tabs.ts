export const tabs = {
  home: 'Home',
  children: 'Children',
  new: 'New',
  approve: 'Approve',
  assess: 'Assess',
  more: 'More',
  today: 'Today',
  myChild: 'My child',
  newTitle: 'What would you like to do?',
  groups: {
    care: 'Care',
    learning: 'Learning',
    school: 'School',
    you: 'You',
  },
};
