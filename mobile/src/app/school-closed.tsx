export { SchoolClosedScreen as default } from '@/screens/privacy/school-closed-screen';
