export { assessments } from './assessments.ts';
export { links } from './links.ts';
export { notifications } from './notifications.ts';
export { pdf } from './pdf.ts';
