import { readBody } from '../support/api-client.ts';
import { buildMark, createClosure, reportAbsence } from '../support/attendance.ts';

export default {
  getCalendarYear: () => ({ params: { year: 2027 } }),
  createClosure: () => ({
    body: { type: 'closure', name: 'Winter break', startDate: '2027-07-05', endDate: '2027-07-09' },
  }),
  deleteClosure: async ({ principal }) => ({
    params: { closureId: (await readBody(createClosure(principal, { startDate: '2027-07-12' }))).id },
  }),

  getRegister: ({ classId }) => ({ params: { classId } }),
  saveMarks: ({ childId }) => ({ body: { marks: [buildMark(childId)] } }),
  getAttendanceDashboard: ({ classId }) => ({ query: { classId, month: '2027-02' } }),
  exportRegisterPdf: ({ classId }) => ({ query: { classId, month: '2027-02' } }),
  exportRegisterCsv: ({ classId }) => ({ query: { classId, month: '2027-02' } }),
  getChildAttendance: ({ childId }) => ({ params: { childId }, query: { month: '2027-02' } }),
  reportAbsence: ({ childId, parent }) => ({
    caller: parent,
    params: { childId },
    body: { startDate: '2027-03-03', reason: 'sick' },
  }),
  withdrawAbsenceReport: async (school) => ({
    caller: school.parent,
    params: { absenceReportId: (await readBody(reportAbsence(school))).id },
  }),
};
