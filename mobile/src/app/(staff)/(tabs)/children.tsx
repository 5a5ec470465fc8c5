export { ChildrenScreen as default } from '@/screens/children/children-screen';
