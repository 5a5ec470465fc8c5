export { TodayScreen as default } from '@/screens/family/today-screen';
