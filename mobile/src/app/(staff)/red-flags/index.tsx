export { RedFlagListScreen as default } from '@/screens/red-flags/red-flag-list-screen';
