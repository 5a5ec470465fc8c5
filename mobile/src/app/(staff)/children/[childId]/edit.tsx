export { EditChildScreen as default } from '@/screens/children/edit-child-screen';
