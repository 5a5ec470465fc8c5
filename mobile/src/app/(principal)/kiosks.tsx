export { KioskListScreen as default } from '@/screens/kiosk/kiosk-list-screen';
