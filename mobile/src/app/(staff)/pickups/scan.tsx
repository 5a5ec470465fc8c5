export { PickupScanScreen as default } from '@/screens/pickups/scan-screen';
