export const guardians = {
  title: 'Ouers en voogde',
  invite: 'Nooi ’n ouer',
  relation: 'Verwantskap met die kind',
  relations: {
    mother: 'Ma',
    father: 'Pa',
    grandparent: 'Grootouer',
    guardian: 'Voog',
  },
  emptyTitle: 'Nog geen ouers of voogde nie',
  emptyMessage: 'Nooi ’n ouer sodat verslae by die huis uitkom.',
  emptyMessageForTeacher: 'Die skoolhoof kan ’n ouer nooi.',
  unlink: 'Ontkoppel',
  unlinkTitle: 'Ontkoppel {{name}}?',
  unlinkMessage: 'Die persoon sal niks meer van {{childName}} sien of kennisgewings kry nie.',
};
