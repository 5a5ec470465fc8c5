export { KioskLayout as default } from '@/screens/kiosk/kiosk-layout';
