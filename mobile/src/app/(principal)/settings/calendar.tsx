export { SchoolCalendarScreen as default } from '@/screens/calendar/school-calendar-screen';
