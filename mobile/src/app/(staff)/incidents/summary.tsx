export { IncidentSummaryScreen as default } from '@/screens/incidents/incident-summary-screen';
