export { SchoolPrivacyScreen as default } from '@/screens/privacy/school-privacy-screen';
