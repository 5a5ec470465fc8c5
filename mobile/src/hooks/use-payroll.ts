import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  addClockEvent,
  correctClockEvent,
  downloadPayrollCsv,
  getPayroll,
  getTimesheet,
  removeClockEvent,
} from '@/api/endpoints/payroll';
import type { NewClockEvent, Payroll, Timesheet } from '@/api/types';
import type { DateRange } from '@/lib/dates';

import type { Mutation, ScreenQuery } from './types';
import { useExportFile } from './use-export-file';
import { useScreenQuery } from './use-screen-query';

export function usePayroll(range: DateRange): ScreenQuery<Payroll> {
  return useScreenQuery({ queryKey: ['payroll', range], queryFn: () => getPayroll(range) });
}

export function useSharePayroll(): Mutation<DateRange> {
  const { t } = useTranslation();
  return useExportFile('shareFile', async (range) => ({
    content: await downloadPayrollCsv(range),
    fileName: `${t('payroll.title')} ${range.startDate} ${range.endDate}.csv`,
    mimeType: 'text/csv',
  }));
}

export function useTimesheet(userId: string, range: DateRange): ScreenQuery<Timesheet> {
  return useScreenQuery({ queryKey: ['timesheet', userId, range], queryFn: () => getTimesheet(userId, range) });
}

/** Adds an event if `clockEventId` is undefined. An existing event keeps its date. */
export function useSaveClockEvent(userId: string, clockEventId?: string): Mutation<NewClockEvent> {
  return useMutation({
    mutationFn: ({ date, ...change }) =>
      clockEventId ? correctClockEvent(clockEventId, change) : addClockEvent(userId, { date, ...change }),
  });
}

export function useRemoveClockEvent(clockEventId: string): Mutation<string> {
  return useMutation({ mutationFn: (reason) => removeClockEvent(clockEventId, reason) });
}
