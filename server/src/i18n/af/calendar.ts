export const calendar = {
  observed: 'Maandag ná {{name}}',
  holidays: {
    newYearsDay: 'Nuwejaarsdag',
    humanRightsDay: 'Menseregtedag',
    goodFriday: 'Goeie Vrydag',
    familyDay: 'Gesinsdag',
    freedomDay: 'Vryheidsdag',
    workersDay: 'Werkersdag',
    youthDay: 'Jeugdag',
    womensDay: 'Nasionale Vrouedag',
    heritageDay: 'Erfenisdag',
    reconciliationDay: 'Versoeningsdag',
    christmasDay: 'Kersdag',
    goodwillDay: 'Welwillendheidsdag',
  },
};
