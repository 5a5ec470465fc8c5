import { downloadFile, revalidateResource, sendRequest } from '../request';
import type {
  AbsenceReport,
  AttendanceDashboard,
  ChildAttendance,
  ClassRegister,
  MarkResult,
  NewAbsenceReport,
  NewMark,
} from '../types';

export interface AttendanceFilter {
  month: string;
  classId?: string;
}

export function getRegister(classId: string, date: string): Promise<ClassRegister> {
  return revalidateResource('/classes/{classId}/register', { path: { classId }, query: { date } });
}

export async function saveMarks(marks: NewMark[]): Promise<MarkResult[]> {
  return (await sendRequest('post', '/attendance/marks', { body: { marks } })).results;
}

export function getAttendanceDashboard(query: AttendanceFilter): Promise<AttendanceDashboard> {
  return sendRequest('get', '/attendance/dashboard', { query });
}

export function downloadMonthlyRegister(format: 'pdf' | 'csv', query: AttendanceFilter): Promise<ArrayBuffer> {
  return downloadFile(`/attendance/monthly-register/${format}`, { query });
}

export function getChildAttendance(childId: string, month: string): Promise<ChildAttendance> {
  return sendRequest('get', '/children/{childId}/attendance', { path: { childId }, query: { month } });
}

export function reportAbsence(childId: string, body: NewAbsenceReport): Promise<AbsenceReport> {
  return sendRequest('post', '/children/{childId}/absence-reports', { path: { childId }, body });
}

export function withdrawAbsenceReport(absenceReportId: string): Promise<void> {
  return sendRequest('delete', '/absence-reports/{absenceReportId}', { path: { absenceReportId } });
}
