export { LeaveScreen as default } from '@/screens/leave/leave-screen';
