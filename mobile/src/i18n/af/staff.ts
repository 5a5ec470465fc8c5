export const staff = {
  title: 'Personeel',
  invite: 'Nooi personeel',
  groups: {
    active: 'Aktief',
    invited: 'Genooi',
    deactivated: 'Gedeaktiveer',
  },
  emptyTitle: 'Dis tot dusver net jy',
  emptyMessage: 'Nooi jou onderwysers sodat hulle met hul klasse kan werk.',
  role: 'Rol',
  roleHints: {
    principal: 'Keur verslae goed en bestuur personeel, ouers en instellings.',
    teacher: 'Werk met die kinders en skryf verslae.',
    parent: 'Verlaat die personeel en sien net eie kinders.',
  },
  changeRole: 'Verander rol',
  changeRoleTitle: 'Verander die rol na {{role}}?',
  deactivate: 'Deaktiveer',
  deactivateTitle: 'Deaktiveer {{name}}?',
  deactivateMessage: 'Die persoon word dadelik afgemeld. Hul verslae bly behoue.',
  deactivateGuardianMessage:
    'Die persoon word dadelik afgemeld, ook as ouer. Verander eerder die rol na Ouer as hulle steeds hul eie kind moet sien.',
  reactivate: 'Heraktiveer',
};
