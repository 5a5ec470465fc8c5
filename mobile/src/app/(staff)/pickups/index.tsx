export { PickupLogScreen as default } from '@/screens/pickups/log-screen';
