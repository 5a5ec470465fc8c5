export { RegisterSchoolScreen as default } from '@/screens/auth/register-school-screen';
