export const tabs = {
  home: 'Tuis',
  children: 'Kinders',
  new: 'Nuut',
  approve: 'Keur goed',
  assess: 'Assesseer',
  more: 'Meer',
  today: 'Vandag',
  myChild: 'My kind',
  newTitle: 'Wat wil jy doen?',
  groups: {
    care: 'Sorg',
    learning: 'Leer',
    school: 'Skool',
    you: 'Jy',
  },
};
