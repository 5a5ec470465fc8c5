export const invites = {
  invite: 'Nooi',
  send: 'Stuur uitnodiging',
  resend: 'Stuur ’n nuwe uitnodiging',
  revoke: 'Trek uitnodiging terug',
  revokeTitle: 'Trek {{name}} se uitnodiging terug?',
  revokeMessage: 'Die persoon sal nie met die skakel by die personeel kan aansluit nie.',
  statuses: {
    active: 'Gebruik die app',
    invited: 'Uitnodiging gestuur',
    expired: 'Uitnodiging het verval',
    deactivated: 'Gedeaktiveer',
  },
  emailed: '’n E-pos is op pad na {{email}}.',
  shareHint:
    'Jy kan die skakel ook per WhatsApp of SMS stuur. Dit is net vir {{name}}, werk een keer en is 14 dae geldig.',
  shareLink: 'Deel die skakel',
  shareMessage:
    'Hallo {{name}}. {{schoolName}} nooi jou na Dassie. Maak hierdie skakel oop om jou wagwoord te kies: {{inviteUrl}}',
  existingAccount: 'Klaar. {{email}} het reeds ’n rekening by jou skool.',
};
