export { NewRedFlagScreen as default } from '@/screens/red-flags/red-flag-screens';
