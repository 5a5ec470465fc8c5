export { NewIncidentScreen as default } from '@/screens/incidents/new-incident-screen';
