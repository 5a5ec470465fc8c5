import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { ALL_ROLES, STAFF_ROLES } from '../../lib/enums.ts';
import { childParamsSchema } from '../children/schemas.ts';
import { classParamsSchema } from '../classes/schemas.ts';
import { reportAbsence, withdrawAbsenceReport } from './absence-report-service.ts';
import { getChildAttendance } from './child-service.ts';
import { getDashboard } from './dashboard-service.ts';
import { exportRegisterCsv, exportRegisterPdf } from './export-service.ts';
import { saveMarks } from './mark-service.ts';
import { getRegister } from './register-service.ts';
import {
  absenceReportParamsSchema,
  absenceReportSchema,
  attendanceFilterSchema,
  childAttendanceSchema,
  dashboardSchema,
  markResultsSchema,
  monthQuerySchema,
  newAbsenceReportSchema,
  newMarksSchema,
  registerQuerySchema,
  registerSchema,
} from './schemas.ts';

export function registerAttendanceRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get(
    '/classes/:classId/register',
    {
      operationId: 'getRegister',
      roles: STAFF_ROLES,
      params: classParamsSchema,
      query: registerQuerySchema,
      response: registerSchema,
    },
    ({ user, params, query }) => getRegister(dependencies, user, params.classId, query.date),
  );
  router.post(
    '/attendance/marks',
    {
      operationId: 'saveMarks',
      roles: STAFF_ROLES,
      isProfessional: true,
      body: newMarksSchema,
      response: markResultsSchema,
    },
    ({ user, body }) => saveMarks(dependencies, user, body.marks),
  );
  router.get(
    '/attendance/dashboard',
    {
      operationId: 'getAttendanceDashboard',
      roles: STAFF_ROLES,
      query: attendanceFilterSchema,
      response: dashboardSchema,
    },
    ({ user, query }) => getDashboard(dependencies, user, query),
  );
  router.get(
    '/attendance/monthly-register/pdf',
    { operationId: 'exportRegisterPdf', roles: STAFF_ROLES, query: attendanceFilterSchema, response: 'file' },
    ({ user, query }) => exportRegisterPdf(dependencies, user, query),
  );
  router.get(
    '/attendance/monthly-register/csv',
    { operationId: 'exportRegisterCsv', roles: STAFF_ROLES, query: attendanceFilterSchema, response: 'file' },
    ({ user, query }) => exportRegisterCsv(dependencies, user, query),
  );
  router.get(
    '/children/:childId/attendance',
    {
      operationId: 'getChildAttendance',
      roles: ALL_ROLES,
      params: childParamsSchema,
      query: monthQuerySchema,
      response: childAttendanceSchema,
    },
    ({ user, params, query }) => getChildAttendance(dependencies, user, params.childId, query.month),
  );
  router.post(
    '/children/:childId/absence-reports',
    {
      operationId: 'reportAbsence',
      roles: ALL_ROLES,
      isProfessional: true,
      params: childParamsSchema,
      body: newAbsenceReportSchema,
      response: absenceReportSchema,
    },
    ({ user, params, body }) => reportAbsence(dependencies, user, params.childId, body),
  );
  router.delete(
    '/absence-reports/:absenceReportId',
    { operationId: 'withdrawAbsenceReport', roles: ALL_ROLES, isProfessional: true, params: absenceReportParamsSchema },
    ({ user, params }) => withdrawAbsenceReport(dependencies, user, params.absenceReportId),
  );
}
