export { FamilyBabyReportScreen as default } from '@/screens/baby-reports/baby-report-screens';
