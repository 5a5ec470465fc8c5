export { ArchivedClassListScreen as default } from '@/screens/classes/archived-class-list-screen';
