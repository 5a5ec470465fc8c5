export { ArchivedChildrenScreen as default } from '@/screens/children/archived-children-screen';
