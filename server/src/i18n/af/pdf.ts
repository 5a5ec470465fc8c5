export const pdf = {
  pageNumber: 'Bladsy {{pageNumber}} van {{pageCount}}',
  approvedBy: 'Goedgekeur deur {{name}} op {{date}}',
  notApproved: 'Voorskou, nog nie goedgekeur nie',
  version: 'Weergawe {{version}}',
  years_one: '{{count}} jaar',
  years_other: '{{count}} jaar',
  months_one: '{{count}} maand',
  months_other: '{{count}} maande',
};
