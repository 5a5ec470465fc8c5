export { AttendanceDashboardScreen as default } from '@/screens/attendance/dashboard-screen';
