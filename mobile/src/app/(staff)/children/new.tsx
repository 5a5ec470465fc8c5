export { NewChildScreen as default } from '@/screens/children/new-child-screen';
