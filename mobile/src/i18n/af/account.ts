export const account = {
  title: 'My rekening',
  details: 'Jou besonderhede',
  addPhone: 'Voeg jou nommer by',
  phoneHint: 'Net die skool se personeel kan dit sien.',
  changePassword: 'Verander wagwoord',
  currentPassword: 'Huidige wagwoord',
  passwordIntroduction: 'Jy bly hier aangemeld. Enige ander foon sal die nuwe wagwoord nodig hê.',
  passwordChanged: 'Jou wagwoord is verander.',
  signOut: 'Meld af',
  signOutTitle: 'Meld af?',
  signOutMessage: 'Die skool se inligting word van hierdie foon verwyder.',
  signOutUnsent_one:
    '{{count}} verandering is nog nie gestuur nie. Dit bly op hierdie foon totdat jy weer hier aanmeld.',
  signOutUnsent_other:
    '{{count}} veranderinge is nog nie gestuur nie. Dit bly op hierdie foon totdat jy weer hier aanmeld.',
};
