export { RegistersScreen as default } from '@/screens/register/registers-screen';
