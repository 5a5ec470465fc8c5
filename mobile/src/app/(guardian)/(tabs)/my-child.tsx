export { MyChildScreen as default } from '@/screens/family/my-child-screen';
