export { NewAssessmentScreen as default } from '@/screens/assessments/new-assessment-screen';
