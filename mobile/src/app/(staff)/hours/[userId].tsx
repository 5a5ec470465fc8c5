export { TimesheetScreen as default } from '@/screens/payroll/timesheet-screen';
