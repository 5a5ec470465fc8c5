export { StartScreen as default } from '@/screens/root/start-screen';
