export const staff = {
  badgeTitle: 'Staff badge: {{name}}',
  badgeInstructions:
    'Cut along the dotted line. Hold the barcode up to the kiosk’s camera to clock in or out. Tell the principal if you lose this badge.',
  payrollTitle: 'Payroll hours {{startDate}} to {{endDate}}',
  /** ASCII in every language, as payroll software requires. */
  payrollColumns: {
    employeeNumber: 'Employee number',
    name: 'Name',
    totalHours: 'Hours',
    dayCount: 'Days worked',
    unpairedCount: 'Missing clock-outs',
    unpairedEvents: 'Clock-ins not counted',
  },
};
