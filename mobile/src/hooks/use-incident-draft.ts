import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { getIncident, type StaffSignature } from '@/api/endpoints/incidents';
import type { ChildSummary, IncidentChanges, IncidentForm } from '@/api/types';
import type { LocalFile } from '@/device/device-services';
import { getCurrentTime, getSchoolDate, getSchoolTime } from '@/lib/clock';
import { formatFullName } from '@/lib/names';
import {
  applyIncidentWrite,
  getIncidentQueryKey,
  type IncidentDraft,
  mergeIncidentChanges,
} from '@/outbox/operations/incidents';
import { enqueueUpload, enqueueWrite } from '@/outbox/outbox';
import { showErrorToast } from '@/store/toast';

import type { ScreenQuery } from './types';
import { useAutosave } from './use-autosave';
import { usePendingWrites, useUnsentEntries } from './use-outbox';
import { useScreenQuery } from './use-screen-query';

export type { IncidentDraft };

export interface IncidentEditor {
  /** Includes the changes that are not queued yet. */
  incident: IncidentDraft;
  editIncident: (changes: IncidentChanges) => void;
  addPhoto: (photo: LocalFile) => Promise<void>;
  addSignature: (signer: Pick<StaffSignature, 'signer' | 'name'>, image: LocalFile) => Promise<void>;
  saveNow: () => void;
}

/** Queues a prefilled draft and returns its id. */
export async function startIncidentDraft(child: ChildSummary, { reporterDetails }: IncidentForm): Promise<string> {
  const id = randomUUID();
  const childName = formatFullName(child);
  const { dateOfBirth, className, allergies } = child;
  const draft: IncidentDraft = {
    id,
    childId: child.id,
    childName,
    authorName: String(reporterDetails.reporterName),
    returnReason: null,
    isUnread: false,
    allowedActions: ['edit', 'discard', 'submit'],
    sections: {
      reporterDetails,
      childDetails: { childName, dateOfBirth, className, allergies: allergies ?? '' },
      timeAndLocation: { date: getSchoolDate(), time: getSchoolTime() },
    },
    bodyPoints: [],
    photos: [],
    signatures: [],
  };
  await enqueueWrite('createIncident', { clientId: id, recordId: id, label: childName, payload: draft });
  return id;
}

/** Returns the drafts that exist on this phone only. */
export function useUnsentIncidentDrafts(): IncidentDraft[] {
  return useUnsentEntries()
    .filter((entry) => entry.operation === 'createIncident')
    .map((entry) => entry.payload as IncidentDraft);
}

/** Returns the incident with this phone's pending writes applied. */
export function useIncidentDraft(incidentId: string): ScreenQuery<IncidentDraft> {
  const unsentDraft = useUnsentIncidentDrafts().find(({ id }) => id === incidentId);
  const query = useScreenQuery<IncidentDraft>({
    queryKey: getIncidentQueryKey(incidentId),
    queryFn: () => getIncident(incidentId),
    enabled: !unsentDraft,
  });
  const pendingWrites = usePendingWrites('editIncident', incidentId);
  const incident = query.data ?? unsentDraft;
  return { ...query, data: incident && pendingWrites.reduce(applyIncidentWrite, incident) };
}

export function useIncidentEditor(queuedIncident: IncidentDraft): IncidentEditor {
  const { id, childId, childName } = queuedIncident;
  const record = { recordId: id, label: childName };
  const [unsavedChanges, setUnsavedChanges] = useState<IncidentChanges>();
  const incident = unsavedChanges ? applyIncidentWrite(queuedIncident, { changes: unsavedChanges }) : queuedIncident;

  function saveChanges(changes: IncidentChanges): void {
    enqueueWrite('editIncident', { ...record, payload: { changes } }).catch(showErrorToast);
    setUnsavedChanges(undefined);
  }

  const scheduleSave = useAutosave(saveChanges);

  function editIncident(changes: IncidentChanges): void {
    const mergedChanges = mergeIncidentChanges(unsavedChanges ?? {}, changes);
    setUnsavedChanges(mergedChanges);
    scheduleSave(mergedChanges);
  }

  async function addPhoto(photo: LocalFile): Promise<void> {
    const mediaId = await enqueueUpload(photo, { ...record, fields: { purpose: 'incident_photo', childId } });
    editIncident({ photos: [...incident.photos, { mediaId, caption: '' }] });
    scheduleSave.flush();
  }

  const addSignature: IncidentEditor['addSignature'] = async (signer, image) => {
    // A change that was queued after the signature would clear it.
    scheduleSave.flush();
    const mediaId = await enqueueUpload(image, { ...record, fields: { purpose: 'signature', childId } });
    const signature = { ...signer, mediaId, signedAt: getCurrentTime().toISOString() };
    await enqueueWrite('editIncident', { ...record, payload: { signature } });
  };

  return { incident, editIncident, addPhoto, addSignature, saveNow: scheduleSave.flush };
}
