import { randomUUID } from 'node:crypto';

import { renderSignature } from '../../dev/demo/pictures.ts';
import { readBody } from './api-client.ts';
import { uploadPhoto } from './photos.ts';

const SIGNATURE_FILE = await renderSignature('Pieter Marais');

export const KNEE_POINT = { view: 'front', x: 0.4, y: 0.74, bodyPart: 'right_knee', note: 'Small graze' };

export const MINOR_FALL = {
  timeAndLocation: { date: '2027-03-02', time: '07:45', location: 'playground' },
  classification: { type: 'fall', severity: 'minor', isAbuseSuspected: false },
  description: { account: 'Tripped over the hosepipe.' },
  injuries: { hasHeadKnock: false, hasLostConsciousness: false },
  supervision: { responsibleAdult: 'Pieter Marais', adultCount: 2, childCount: 18 },
  witnesses: { witnessName: 'Fatima Adams', role: 'teacher', observation: 'saw_event' },
  firstAid: { firstAidStatus: 'none_needed' },
  guardianNotification: { guardianStatus: 'not_yet', delayReason: 'No answer' },
};

export const SUSPECTED_ABUSE = {
  classification: { type: 'injury_on_arrival', severity: 'minor', isAbuseSuspected: true },
  authorityNotification: { authorityStatus: 'still_to_do' },
};

export async function uploadSignature(user, childId) {
  return (await uploadPhoto(user, childId, 'signature', SIGNATURE_FILE)).id;
}

export async function startIncident({ teacher, childId }, sections = {}) {
  return (await readBody(teacher.post('/incidents', { clientId: randomUUID(), childId, sections }))).id;
}

/** A minor fall that lacks only its signatures. Each of `sections` replaces that section. */
export async function createFilledIncident(school, sections = {}) {
  const incidentId = await startIncident(school, { ...MINOR_FALL, ...sections });
  await readBody(school.teacher.patch(`/incidents/${incidentId}`, { bodyPoints: [KNEE_POINT] }));
  return incidentId;
}

export async function signIncident({ teacher, childId }, incidentId, signers = ['teacher', 'witness']) {
  for (const signer of signers) {
    const mediaId = await uploadSignature(teacher, childId);
    await readBody(teacher.put(`/incidents/${incidentId}/signatures/${signer}`, { mediaId }));
  }
}

export async function createSignedIncident(school, sections = {}) {
  const incidentId = await createFilledIncident(school, sections);
  await signIncident(school, incidentId);
  return incidentId;
}

export async function createSubmittedIncident(school, sections = {}) {
  const incidentId = await createSignedIncident(school, sections);
  await readBody(school.teacher.post(`/incidents/${incidentId}/submit`));
  return incidentId;
}

export async function createApprovedIncident(school, sections = {}) {
  const incidentId = await createSubmittedIncident(school, sections);
  await readBody(school.principal.post(`/incidents/${incidentId}/approve`));
  return incidentId;
}

/** Signs, submits and approves a complete draft. */
export async function publishIncident(school, incidentId) {
  await signIncident(school, incidentId);
  await readBody(school.teacher.post(`/incidents/${incidentId}/submit`));
  await readBody(school.principal.post(`/incidents/${incidentId}/approve`));
}

export async function acknowledgeIncident({ parent, childId }, incidentId) {
  return parent.post(`/incidents/${incidentId}/acknowledge`, { mediaId: await uploadSignature(parent, childId) });
}

/** Makes a new photo the incident's only one, and returns its `id` and `url`. */
export async function attachEvidence({ teacher, childId }, incidentId) {
  const photo = await uploadPhoto(teacher, childId, 'incident_photo');
  await readBody(
    teacher.patch(`/incidents/${incidentId}`, { photos: [{ mediaId: photo.id, caption: 'The hosepipe' }] }),
  );
  return photo;
}
