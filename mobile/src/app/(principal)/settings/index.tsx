export { SchoolSettingsScreen as default } from '@/screens/settings/school-settings-screen';
