export const notifications = {
  title: 'Notifications',
  bell: 'Notifications, {{unreadCount}} unread',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'When something needs your attention, you’ll see it here and in your e-mail.',
};
