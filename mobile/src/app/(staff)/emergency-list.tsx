export { EmergencyListScreen as default } from '@/screens/emergency/emergency-list-screen';
