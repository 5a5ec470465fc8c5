import { downloadFile, type Page, revalidateResource, sendRequest } from '../request';
import type {
  FormattedIncident,
  Incident,
  IncidentChanges,
  IncidentForm,
  IncidentSignature,
  IncidentSummary,
  Language,
  MonthlyIncidentSummary,
  operations,
  TransitionResult,
} from '../types';

export type IncidentFilter = NonNullable<operations['listIncidents']['parameters']['query']>;
export type StaffSignature = IncidentSignature & Pick<operations['signIncident']['parameters']['path'], 'signer'>;

export function getIncidentForm(language: Language): Promise<IncidentForm> {
  return revalidateResource('/incident-form', { query: { language } });
}

export function listIncidents(query: IncidentFilter): Promise<Page<IncidentSummary>> {
  return sendRequest('get', '/incidents', { query });
}

export function createIncident({
  id,
  childId,
  sections,
}: Pick<Incident, 'id' | 'childId' | 'sections'>): Promise<Incident> {
  return sendRequest('post', '/incidents', { body: { clientId: id, childId, sections } });
}

export function getIncident(reportId: string): Promise<Incident> {
  return sendRequest('get', '/incidents/{reportId}', { path: { reportId } });
}

export function getFormattedIncident(reportId: string, language: Language): Promise<FormattedIncident> {
  return sendRequest('get', '/incidents/{reportId}/formatted', { path: { reportId }, query: { language } });
}

export function updateIncident(reportId: string, body: IncidentChanges): Promise<void> {
  return sendRequest('patch', '/incidents/{reportId}', { path: { reportId }, body });
}

export function signIncident(
  reportId: string,
  clientId: string,
  { signer, mediaId, signedAt }: StaffSignature,
): Promise<void> {
  return sendRequest('put', '/incidents/{reportId}/signatures/{signer}', {
    path: { reportId, signer },
    body: { clientId, mediaId, signedAt },
  });
}

export function acknowledgeIncident(reportId: string, mediaId: string): Promise<TransitionResult> {
  return sendRequest('post', '/incidents/{reportId}/acknowledge', { path: { reportId }, body: { mediaId } });
}

export function getMonthlySummary(month: string, language: Language): Promise<MonthlyIncidentSummary> {
  return sendRequest('get', '/incident-summaries/{month}', { path: { month }, query: { language } });
}

export function downloadMonthlySummaryPdf(month: string, language: Language): Promise<ArrayBuffer> {
  return downloadFile('/incident-summaries/{month}/pdf', { path: { month }, query: { language } });
}
