export const signatures = {
  instruction: 'Teken met jou vinger',
  clear: 'Begin oor',
  save: 'Stoor handtekening',
  signAs: { teacher: 'Teken as onderwyser', witness: 'Teken as getuie' },
  signAgain: 'Teken weer',
  signatureOf: '{{name}} se handtekening',
  missing: 'Hierdie handtekening ontbreek.',
  witnessNeeded: 'Voltooi eers die afdeling Getuies.',
  parentSignsLater: 'Teken ná goedkeuring op hul eie foon.',
  signers: { teacher: 'Onderwyser', witness: 'Getuie', parent: 'Ouer of voog' },
  statements: {
    teacher: 'Hierdie verslag is na my beste wete waar en volledig.',
    witness: 'Hierdie verslag stem ooreen met wat ek gesien het.',
    parent: 'Jou handtekening beteken net “Ek is ingelig”. Dit beteken nie dat jy met die verslag saamstem nie.',
  },
};
