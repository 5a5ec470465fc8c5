export { StaffTabsLayout as default } from '@/screens/tabs/staff-tabs-layout';
