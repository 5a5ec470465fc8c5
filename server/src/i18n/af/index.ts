export { assessments } from './assessments.ts';
export { attendance } from './attendance.ts';
export { calendar } from './calendar.ts';
export { classLists } from './class-lists.ts';
export { links } from './links.ts';
export { notifications } from './notifications.ts';
export { pdf } from './pdf.ts';
