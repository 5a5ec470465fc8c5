export const staff = {
  badgeTitle: 'Personeelkaart: {{name}}',
  badgeInstructions:
    'Knip op die stippellyn uit. Hou die strepieskode voor die kiosk se kamera om in of uit te klok. Laat weet die skoolhoof as hierdie kaart wegraak.',
  payrollTitle: 'Betaalstaat-ure {{startDate}} tot {{endDate}}',
  payrollColumns: {
    employeeNumber: 'Werknemernommer',
    name: 'Naam',
    totalHours: 'Ure',
    dayCount: 'Dae gewerk',
    unpairedCount: 'Kere nie uitgeklok nie',
    unpairedEvents: 'Inkloktye nie getel nie',
  },
};
