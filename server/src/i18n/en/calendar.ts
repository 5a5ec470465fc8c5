export const calendar = {
  observed: '{{name}} (observed)',
  holidays: {
    newYearsDay: 'New Year’s Day',
    humanRightsDay: 'Human Rights Day',
    goodFriday: 'Good Friday',
    familyDay: 'Family Day',
    freedomDay: 'Freedom Day',
    workersDay: 'Workers’ Day',
    youthDay: 'Youth Day',
    womensDay: 'National Women’s Day',
    heritageDay: 'Heritage Day',
    reconciliationDay: 'Day of Reconciliation',
    christmasDay: 'Christmas Day',
    goodwillDay: 'Day of Goodwill',
  },
};
