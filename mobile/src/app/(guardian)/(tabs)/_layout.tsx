export { FamilyTabsLayout as default } from '@/screens/tabs/family-tabs-layout';
