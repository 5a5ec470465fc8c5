export { EditRedFlagScreen as default } from '@/screens/red-flags/red-flag-screens';
