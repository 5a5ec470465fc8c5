import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import {
  approveBabyReports,
  getBabyReport,
  listBabyReportsOfDay,
  listPublishedBabyReports,
  submitBabyReports,
} from '@/api/endpoints/baby-reports';
import { RequestError } from '@/api/request-error';
import type { BabyEntry, BabyReport, BabyReportSummary, BatchResult, ChildSummary, ReportStatus } from '@/api/types';
import type { LocalFile } from '@/device/device-services';
import { getSchoolTime } from '@/lib/clock';
import { formatFullName } from '@/lib/names';
import { type BabyEntryWrite, getBabyDayQueryKey } from '@/outbox/operations/baby-reports';
import { enqueueUpload, enqueueWrite, flushRecordWrites } from '@/outbox/outbox';
import { useIsOnline } from '@/store/connection';

import type { Mutation, PagedQuery, ScreenQuery } from './types';
import { useUnsentEntries } from './use-outbox';
import { usePagedQuery, useScreenQuery } from './use-screen-query';

export interface BabyDay {
  reports: BabyReport[];
  pendingWrites: BabyEntryWrite[];
}

/** One child's day, with this phone's pending writes applied. */
export interface BabyTimeline {
  /** Undefined until the server has the day's first entry. */
  report: BabyReport | undefined;
  status: ReportStatus;
  /** Latest first. */
  entries: BabyEntry[];
  pendingIds: string[];
  canSubmit: boolean;
}

export interface BabyEntryWriter {
  addEntry: (entry: Omit<BabyEntry, 'id'>) => Promise<void>;
  addPhoto: (photo: LocalFile) => Promise<void>;
  replaceEntry: (entry: BabyEntry) => Promise<void>;
  deleteEntry: (entry: BabyEntry) => Promise<void>;
}

/** The outbox groups writes by child and date, as the report's id is unknown offline. */
function getRecordId(childId: string, date: string): string {
  return `${childId}/${date}`;
}

function applyEntryWrite(entries: BabyEntry[], { action, entry }: BabyEntryWrite): BabyEntry[] {
  const otherEntries = entries.filter(({ id }) => id !== entry.id);
  return action === 'delete' ? otherEntries : [...otherEntries, entry];
}

export function selectTimeline({ reports, pendingWrites }: BabyDay, child: ChildSummary): BabyTimeline {
  const report = reports.find(({ childId }) => childId === child.id);
  const writes = pendingWrites.filter(({ childId }) => childId === child.id);
  const entries = writes
    .reduce(applyEntryWrite, report?.entries ?? [])
    .filter((entry) => child.hasPhotoConsent || entry.type !== 'photo')
    .sort((first, second) => first.time.localeCompare(second.time))
    .reverse();
  // A write that arrives after submission or approval makes the report a draft again.
  const hasWrites = writes.length > 0;
  const isSubmittable = report?.allowedActions.includes('submit') ?? false;
  return {
    report,
    status: report && (isSubmittable || !hasWrites) ? report.status : 'draft',
    entries,
    pendingIds: writes.map(({ entry }) => entry.id),
    canSubmit: entries.length > 0 && (isSubmittable || hasWrites),
  };
}

/** A day that was never loaded counts as empty while offline, so entries can be added on a morning without a signal. */
export function useBabyDay(date: string): ScreenQuery<BabyDay> {
  const isOnline = useIsOnline();
  const query = useScreenQuery({ queryKey: getBabyDayQueryKey(date), queryFn: () => listBabyReportsOfDay(date) });
  const pendingWrites = useUnsentEntries()
    .filter((entry) => entry.operation === 'writeBabyEntry' && entry.errorCode === null)
    .map((entry) => entry.payload as BabyEntryWrite)
    .filter((write) => write.date === date);
  const reports = query.data ?? (isOnline && pendingWrites.length === 0 ? undefined : []);
  return { ...query, data: reports && { reports, pendingWrites } };
}

export function createBabyEntryWriter(child: ChildSummary, date: string): BabyEntryWriter {
  const childId = child.id;
  const record = { recordId: getRecordId(childId, date), label: formatFullName(child) };

  function enqueueEntry(action: BabyEntryWrite['action'], entry: BabyEntry): Promise<void> {
    const clientId = action === 'add' ? entry.id : randomUUID();
    return enqueueWrite('writeBabyEntry', { ...record, clientId, payload: { action, childId, date, entry } });
  }

  const addEntry: BabyEntryWriter['addEntry'] = (entry) => enqueueEntry('add', { ...entry, id: randomUUID() });
  return {
    addEntry,
    addPhoto: async (photo) => {
      const mediaId = await enqueueUpload(photo, { ...record, fields: { purpose: 'baby_photo', childId } });
      await addEntry({ type: 'photo', time: getSchoolTime(), value: { mediaId } });
    },
    replaceEntry: (entry) => enqueueEntry('replace', entry),
    deleteEntry: (entry) => enqueueEntry('delete', entry),
  };
}

/** Submits the reports of the children with the given ids, once their queued writes are sent. */
export function useSubmitBabyReports(date: string): Mutation<string[], BatchResult> {
  return useMutation({
    mutationFn: async (childIds) => {
      await Promise.all(childIds.map((childId) => flushRecordWrites(getRecordId(childId, date))));
      const reports = (await listBabyReportsOfDay(date)).filter(({ childId }) => childIds.includes(childId));
      if (reports.length === 0) throw new RequestError('NO_ENTRIES');
      return submitBabyReports(reports.map(({ id }) => id));
    },
  });
}

export function useApproveBabyReports(): Mutation<string[], BatchResult> {
  return useMutation({ mutationFn: approveBabyReports });
}

export function useBabyReport(reportId: string): ScreenQuery<BabyReport> {
  return useScreenQuery({ queryKey: ['baby-report', reportId], queryFn: () => getBabyReport(reportId), staleTime: 0 });
}

export function usePublishedBabyReports(childId: string): PagedQuery<BabyReportSummary> {
  return usePagedQuery(['baby-reports', childId], (cursor) => listPublishedBabyReports(childId, cursor));
}
