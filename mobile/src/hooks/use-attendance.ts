import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  type AttendanceFilter,
  downloadMonthlyRegister,
  getAttendanceDashboard,
  getChildAttendance,
  reportAbsence,
  withdrawAbsenceReport,
} from '@/api/endpoints/attendance';
import type { AttendanceDashboard, ChildAttendance, NewAbsenceReport } from '@/api/types';

import type { Mutation, ScreenQuery } from './types';
import { type ExportDestination, useExportFile } from './use-export-file';
import { useScreenQuery } from './use-screen-query';

export type { AttendanceFilter };

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

/** Keeps the previous figures on screen while those of another `filter` load. */
export function useAttendanceDashboard(filter: AttendanceFilter): ScreenQuery<AttendanceDashboard> {
  return useScreenQuery<AttendanceDashboard>({
    queryKey: ['attendance-dashboard', filter],
    queryFn: () => getAttendanceDashboard(filter),
    placeholderData: (previousData) => previousData,
  });
}

export function useExportMonthlyRegister(
  format: keyof typeof MIME_TYPES,
  destination: ExportDestination,
): Mutation<AttendanceFilter> {
  const { t } = useTranslation();
  return useExportFile(destination, async (filter) => ({
    content: await downloadMonthlyRegister(format, filter),
    fileName: `${t('attendance.monthlyRegister')} ${filter.month}.${format}`,
    mimeType: MIME_TYPES[format],
  }));
}

export function useChildAttendance(childId: string, month: string): ScreenQuery<ChildAttendance> {
  return useScreenQuery({
    queryKey: ['child-attendance', childId, month],
    queryFn: () => getChildAttendance(childId, month),
  });
}

export function useReportAbsence(childId: string): Mutation<NewAbsenceReport> {
  return useMutation({ mutationFn: (report) => reportAbsence(childId, report) });
}

export function useWithdrawAbsenceReport(): Mutation<string> {
  return useMutation({ mutationFn: withdrawAbsenceReport });
}
