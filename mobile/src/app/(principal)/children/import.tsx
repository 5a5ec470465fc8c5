export { ImportScreen as default } from '@/screens/class-lists/import-screen';
