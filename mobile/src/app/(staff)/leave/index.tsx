export { LeaveListScreen as default } from '@/screens/leave/leave-list-screen';
