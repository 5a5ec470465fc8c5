export { ChildProfileScreen as default } from '@/screens/children/child-profile-screen';
