export { KioskPickupScreen as default } from '@/screens/kiosk/kiosk-pickup-screen';
