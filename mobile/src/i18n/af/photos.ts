export const photos = {
  photo: 'Foto',
  add: 'Voeg ’n foto by',
  change: 'Verander die foto',
  open: 'Maak die foto oop',
  take: 'Neem ’n foto',
  takeHint: 'Dassie stoor dit nie in jou galery nie.',
  choose: 'Kies van hierdie foon',
  remove: 'Verwyder die foto',
  removeTitle: 'Verwyder hierdie foto?',
  deniedTitle: 'Dassie kan nie die kamera gebruik nie',
  deniedMessage:
    'Dit het jou toestemming nodig om ’n foto te neem. Jy kan steeds een kies wat reeds op hierdie foon is.',
};
