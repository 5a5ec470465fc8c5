export const notifications = {
  title: 'Kennisgewings',
  bell: 'Kennisgewings, {{unreadCount}} ongelees',
  markAllRead: 'Merk alles as gelees',
  emptyTitle: 'Nog geen kennisgewings nie',
  emptyMessage: 'Wanneer iets jou aandag nodig het, sal jy dit hier en in jou e-pos sien.',
};
