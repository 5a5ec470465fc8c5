export const pdf = {
  pageNumber: 'Page {{pageNumber}} of {{pageCount}}',
  approvedBy: 'Approved by {{name}} on {{date}}',
  notApproved: 'Preview, not yet approved',
  version: 'Version {{version}}',
  years_one: '{{count}} year',
  years_other: '{{count}} years',
  months_one: '{{count}} month',
  months_other: '{{count}} months',
};
