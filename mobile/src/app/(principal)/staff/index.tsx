export { StaffListScreen as default } from '@/screens/staff/staff-list-screen';
