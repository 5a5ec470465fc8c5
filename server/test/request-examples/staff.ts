import { addDaysToDate } from '../../src/lib/school-time.ts';
import { listItems, readBody } from '../support/api-client.ts';
import { TODAY } from '../support/attendance.ts';
import {
  addClockEvent,
  addKiosk,
  buildLeave,
  createLeave,
  createQualification,
  EARLY_SHIFT,
  issueBadge,
  PRINCIPAL_PIN,
  setLeaveBalances,
  startKiosk,
  TEACHER_PIN,
} from '../support/staff.ts';

const PAY_PERIOD = { startDate: '2027-02-01', endDate: '2027-02-28' };

/** Gives each example dates of its own, so that repeated calls on one school do not conflict. */
let exampleCount = 0;

async function prepareLeave(school) {
  await setLeaveBalances(school, { annual: 15 });
  const startDate = addDaysToDate('2027-04-05', 7 * exampleCount++);
  return buildLeave({ startDate, endDate: addDaysToDate(startDate, 4) });
}

async function createLeaveParams(school) {
  return { leaveId: await createLeave(school.teacher, await prepareLeave(school)) };
}

function createPastDate() {
  return addDaysToDate('2020-01-01', exampleCount++);
}

async function createClockEventParams(school) {
  return { clockEventId: (await readBody(addClockEvent(school, createPastDate(), '07:30'))).id };
}

async function createQualificationParams(school) {
  return { qualificationId: (await createQualification(school, '2029-01-31')).id };
}

export default {
  getStaffProfile: ({ teacher }) => ({ params: { userId: teacher.id } }),
  updateStaffProfile: ({ teacher }) => ({ params: { userId: teacher.id }, body: { employeeNumber: 'E7' } }),
  setPin: ({ teacher }) => ({ params: { userId: teacher.id }, body: { pin: TEACHER_PIN } }),
  issueBadge: ({ teacher }) => ({ params: { userId: teacher.id } }),
  async getBadgePdf(school) {
    await issueBadge(school);
    return { params: { userId: school.teacher.id } };
  },
  createQualification: ({ teacher }) => ({ params: { userId: teacher.id }, body: { name: 'First aid' } }),
  updateQualification: async (school) => ({
    params: await createQualificationParams(school),
    body: { name: 'First aid', expiryDate: '2030-01-31' },
  }),
  deleteQualification: async (school) => ({ params: await createQualificationParams(school) }),

  getKioskOverview: () => ({}),
  async startKiosk({ principal }) {
    await readBody(principal.put(`/staff/${principal.id}/pin`, { pin: PRINCIPAL_PIN }));
    return { body: { name: 'Front door' } };
  },
  async revokeKiosk({ principal }) {
    await startKiosk(principal);
    return { params: { kioskId: (await listItems(principal, '/kiosks')).at(-1).id } };
  },
  getKioskState: async ({ principal }) => ({ caller: await startKiosk(principal) }),
  submitClockEvent: async (school) => ({
    caller: (await addKiosk(school)).kiosk,
    body: { method: 'pin', userId: school.teacher.id, pin: TEACHER_PIN },
  }),
  renewKioskToken: async ({ principal }) => ({ caller: await startKiosk(principal) }),
  exitKiosk: async ({ principal }) => ({ caller: await startKiosk(principal), body: { pin: PRINCIPAL_PIN } }),

  getRatios: () => ({}),
  assignClassForToday: ({ teacher, classId }) => ({ params: { userId: teacher.id }, body: { classId } }),

  async listLeave(school) {
    await createLeaveParams(school);
    return {};
  },
  previewLeave: () => ({ query: buildLeave() }),
  requestLeave: async (school) => ({ caller: school.teacher, body: await prepareLeave(school) }),
  getLeave: async (school) => ({ params: await createLeaveParams(school) }),
  approveLeave: async (school) => ({ params: await createLeaveParams(school) }),
  declineLeave: async (school) => ({ params: await createLeaveParams(school), body: { reason: 'Concert week' } }),
  cancelLeave: async (school) => ({ params: await createLeaveParams(school) }),
  adjustLeaveBalances: ({ teacher }) => ({ params: { userId: teacher.id }, body: { annual: 12.5 } }),

  getSchedule: () => ({ query: { date: TODAY } }),
  copyPreviousWeek: () => ({ body: { date: '2027-03-08' } }),
  setShift: ({ teacher }) => ({ params: { userId: teacher.id, date: TODAY }, body: EARLY_SHIFT }),
  deleteShift: ({ teacher }) => ({ params: { userId: teacher.id, date: TODAY } }),

  getPayroll: () => ({ query: PAY_PERIOD }),
  exportPayrollCsv: () => ({ query: PAY_PERIOD }),
  getTimesheet: ({ teacher }) => ({ params: { userId: teacher.id }, query: PAY_PERIOD }),
  addClockEvent: ({ teacher }) => ({
    params: { userId: teacher.id },
    body: { date: createPastDate(), time: '07:30', reason: 'Power cut' },
  }),
  correctClockEvent: async (school) => ({
    params: await createClockEventParams(school),
    body: { time: '07:15', reason: 'Opened the gate first' },
  }),
  removeClockEvent: async (school) => ({
    params: await createClockEventParams(school),
    body: { reason: 'Wrong person' },
  }),
};
