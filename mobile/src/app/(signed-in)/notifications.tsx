export { NotificationListScreen as default } from '@/screens/notifications/notification-list-screen';
