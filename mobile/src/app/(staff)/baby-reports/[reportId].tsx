export { StaffBabyReportScreen as default } from '@/screens/baby-reports/baby-report-screens';
