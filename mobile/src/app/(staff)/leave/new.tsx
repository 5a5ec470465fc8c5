export { NewLeaveScreen as default } from '@/screens/leave/new-leave-screen';
