export { ClassAssessmentsScreen as default } from '@/screens/assessments/class-assessments-screen';
