export { FamilyReportScreen as default } from '@/screens/family/family-report-screen';
