export { TermProgressScreen as default } from '@/screens/assessments/term-progress-screen';
