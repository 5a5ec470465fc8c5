import { useMutation } from '@tanstack/react-query';

import {
  acknowledgeIncident,
  downloadMonthlySummaryPdf,
  getFormattedIncident,
  getIncidentForm,
  getMonthlySummary,
  type IncidentFilter,
  listIncidents,
} from '@/api/endpoints/incidents';
import type { FormattedIncident, IncidentForm, IncidentSummary, MonthlyIncidentSummary } from '@/api/types';
import type { LocalFile } from '@/device/device-services';

import type { Mutation, PagedQuery, ScreenQuery } from './types';
import { type ExportDestination, useExportFile } from './use-export-file';
import { useInterfaceLanguage } from './use-language';
import { useDirectUpload } from './use-media';
import { usePagedQuery, useScreenQuery } from './use-screen-query';

export type { IncidentFilter };

const FORM_STALE_TIME_MS = 30 * 60_000;

export function useIncidentForm(): ScreenQuery<IncidentForm> {
  const language = useInterfaceLanguage();
  return useScreenQuery({
    queryKey: ['incident-form', language],
    queryFn: () => getIncidentForm(language),
    staleTime: FORM_STALE_TIME_MS,
    meta: { isUnaffectedByWrites: true },
  });
}

export function useIncidents(filter: IncidentFilter): PagedQuery<IncidentSummary> {
  return usePagedQuery(['incidents', filter], (cursor) => listIncidents({ ...filter, cursor }));
}

export function useFormattedIncident(incidentId: string): ScreenQuery<FormattedIncident> {
  const language = useInterfaceLanguage();
  return useScreenQuery({
    queryKey: ['formatted-incident', incidentId, language],
    queryFn: () => getFormattedIncident(incidentId, language),
    staleTime: 0,
  });
}

export function useAcknowledgeIncident({ id, childId }: IncidentSummary): Mutation<LocalFile> {
  const uploadFile = useDirectUpload();
  return useMutation({
    mutationFn: async (signature) => {
      const media = await uploadFile(signature, { purpose: 'signature', childId });
      await acknowledgeIncident(id, media.id);
    },
  });
}

export function useMonthlyIncidentSummary(month: string): ScreenQuery<MonthlyIncidentSummary> {
  const language = useInterfaceLanguage();
  return useScreenQuery({
    queryKey: ['incident-summary', month, language],
    queryFn: () => getMonthlySummary(month, language),
  });
}

export function useExportIncidentSummary(destination: ExportDestination): Mutation<MonthlyIncidentSummary> {
  const language = useInterfaceLanguage();
  return useExportFile(destination, async ({ month, fileName }) => ({
    content: await downloadMonthlySummaryPdf(month, language),
    fileName,
    mimeType: 'application/pdf',
  }));
}
