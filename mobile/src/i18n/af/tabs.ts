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
    learning: 'Leer',
    school: 'Skool',
    you: 'Jy',
  },
};
