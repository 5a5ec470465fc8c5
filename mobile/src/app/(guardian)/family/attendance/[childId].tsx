export { FamilyAttendanceScreen as default } from '@/screens/attendance/family-attendance';
