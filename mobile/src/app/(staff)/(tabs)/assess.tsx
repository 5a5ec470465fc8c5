export { AssessTabScreen as default } from '@/screens/assessments/term-progress-screen';
