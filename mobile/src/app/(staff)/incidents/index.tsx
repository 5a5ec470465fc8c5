export { IncidentListScreen as default } from '@/screens/incidents/incident-list-screen';
