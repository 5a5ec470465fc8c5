export { PersonalDataScreen as default } from '@/screens/privacy/personal-data-screen';
