export { ArchivedClassScreen as default } from '@/screens/classes/archived-class-screen';
