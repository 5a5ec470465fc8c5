export const links = {
  openApp: 'Maak Dassie oop',
  installHint:
    'Maak dit oop op die selfoon met die Dassie-app. Nog nie die app nie? Installeer dit en maak dan hierdie skakel weer oop.',
  install: { android: 'Kry Dassie vir Android', ios: 'Kry Dassie vir iPhone' },
  invite: {
    title: '{{schoolName}} nooi jou na Dassie',
    body: 'Hallo {{name}}. {{schoolName}} gebruik die Dassie-app om personeel en ouers op hoogte te hou. Kies ’n wagwoord om te begin. Hierdie skakel werk een keer en is 14 dae geldig.',
    action: 'Aanvaar die uitnodiging',
  },
  'reset-password': {
    title: 'Kies ’n nuwe wagwoord vir {{schoolName}}',
    body: 'Hallo {{name}}. Hierdie skakel werk een keer en is een uur geldig. As jy nie vir ’n nuwe wagwoord gevra het nie, kan jy dit ignoreer.',
    action: 'Kies ’n nuwe wagwoord',
  },
  expired: {
    title: 'Hierdie skakel werk nie meer nie',
    body: 'Dit het verval of is reeds gebruik. Vra jou skool vir ’n nuwe uitnodiging, of tik “Wagwoord vergeet?” in die app.',
  },
  notifications: { title: 'Daar is nuus van jou skool', body: 'Maak die app oop om dit te lees.' },
};
