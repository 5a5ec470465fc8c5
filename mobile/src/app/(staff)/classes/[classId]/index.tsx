export { ClassScreen as default } from '@/screens/classes/class-screen';
