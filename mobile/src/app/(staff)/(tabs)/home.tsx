export { StaffHomeScreen as default } from '@/screens/home/staff-home-screen';
