export { assessments } from './assessments.ts';
export { babyReports } from './baby-reports.ts';
export { incidentForm } from './incident-form.ts';
export { incidents } from './incidents.ts';
export { links } from './links.ts';
export { notifications } from './notifications.ts';
export { pdf } from './pdf.ts';
