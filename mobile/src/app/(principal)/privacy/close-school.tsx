export { CloseSchoolScreen as default } from '@/screens/privacy/close-school-screen';
