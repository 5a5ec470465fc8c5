import { randomUUID } from 'node:crypto';

import { readBody } from './api-client.ts';
import { FIRST_SKILL_ID, SECOND_SKILL_ID } from './assessments.ts';

const SAMPLE_RATE = 8000;

/** Returns silence as 8-bit mono PCM. */
export function createWavFile(durationSeconds = 1) {
  const samples = Buffer.alloc(durationSeconds * SAMPLE_RATE, 128);
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + samples.length, 4);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE, 28);
  header.writeUInt16LE(1, 32);
  header.writeUInt16LE(8, 34);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

export function uploadAudio({ teacher, childId }, file = createWavFile()) {
  return teacher.upload('/media', file, { purpose: 'observation_audio', childId });
}

export function buildObservation(childId, overrides = {}) {
  return { clientId: randomUUID(), childId, text: 'Built a tower.', ...overrides };
}

export function createObservation({ teacher, childId }, overrides = {}) {
  return readBody(teacher.post('/observations', buildObservation(childId, overrides)));
}

export async function createSpokenObservation(school) {
  return createObservation(school, { text: '', audioMediaId: (await readBody(uploadAudio(school))).id });
}

export function buildRedFlag(childId, overrides = {}) {
  return { childId, description: 'Skips objects when counting.', ...overrides };
}

export function createRedFlag({ teacher, childId }, overrides = {}) {
  return readBody(teacher.post('/red-flags', buildRedFlag(childId, overrides)));
}

export function buildTemplate(overrides = {}) {
  return { name: `Template ${randomUUID().slice(0, 8)}`, skillIds: [SECOND_SKILL_ID, FIRST_SKILL_ID], ...overrides };
}

export function createTemplate({ teacher }, overrides = {}) {
  return readBody(teacher.post('/templates', buildTemplate(overrides)));
}
