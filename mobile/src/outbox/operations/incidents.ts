import type { QueryKey } from '@tanstack/react-query';

import { createIncident, signIncident, type StaffSignature, updateIncident } from '@/api/endpoints/incidents';
import type { Incident, IncidentChanges, StaffHome } from '@/api/types';
import { applyWriteToCache, queryClient } from '@/lib/query-client';
import { STAFF_HOME_QUERY_KEY } from '@/lib/query-keys';

import type { OutboxEntry } from '../types';

/** The part of an incident that the phone can build without the server. */
export type IncidentDraft = Pick<
  Incident,
  | 'id'
  | 'childId'
  | 'childName'
  | 'authorName'
  | 'returnReason'
  | 'isUnread'
  | 'allowedActions'
  | 'sections'
  | 'bodyPoints'
  | 'photos'
  | 'signatures'
>;

export type IncidentWrite = { changes: IncidentChanges } | { signature: StaffSignature };

export function getIncidentQueryKey(incidentId: string): QueryKey {
  return ['incident', incidentId];
}

export function mergeIncidentChanges<Target extends IncidentChanges>(target: Target, changes: IncidentChanges): Target {
  return { ...target, ...changes, sections: { ...target.sections, ...changes.sections } };
}

/** As on the server, a change of content clears the signatures. */
export function applyIncidentWrite(incident: IncidentDraft, write: IncidentWrite): IncidentDraft {
  if ('changes' in write) return { ...mergeIncidentChanges(incident, write.changes), signatures: [] };
  const otherSignatures = incident.signatures.filter(({ signer }) => signer !== write.signature.signer);
  return { ...incident, signatures: [...otherSignatures, write.signature] };
}

export async function sendNewIncident({ payload }: OutboxEntry<IncidentDraft>): Promise<void> {
  const incident = await createIncident(payload);
  // Home must lead to the draft even if the signal is lost before Home is next loaded.
  await applyWriteToCache<StaffHome>(STAFF_HOME_QUERY_KEY, (home) => {
    const otherDrafts = home.care.incidentDrafts.filter(({ id }) => id !== incident.id);
    return { ...home, care: { ...home.care, incidentDrafts: [incident, ...otherDrafts] } };
  });
  queryClient.setQueryData(getIncidentQueryKey(incident.id), incident);
}

export async function sendIncidentWrite({ recordId, clientId, payload }: OutboxEntry<IncidentWrite>): Promise<void> {
  if ('changes' in payload) await updateIncident(recordId, { ...payload.changes, clientId });
  else await signIncident(recordId, clientId, payload.signature);
  await applyWriteToCache<IncidentDraft>(getIncidentQueryKey(recordId), (incident) =>
    applyIncidentWrite(incident, payload),
  );
}
