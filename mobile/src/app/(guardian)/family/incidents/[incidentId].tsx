export { FamilyIncidentScreen as default } from '@/screens/incidents/family-incident-screen';
