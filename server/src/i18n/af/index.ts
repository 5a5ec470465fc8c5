export { assessments } from './assessments.ts';
export { attendance } from './attendance.ts';
export { calendar } from './calendar.ts';
export { links } from './links.ts';
export { notifications } from './notifications.ts';
export { pdf } from './pdf.ts';
export { staff } from './staff.ts';
