import { expect, it } from 'vitest';

import { startAiEndpoint } from '../../support/ai-endpoint.ts';
import { FAKE_TRANSCRIPTS } from '../../support/ai-fakes.ts';
import { formatError, readBody } from '../../support/api-client.ts';
import { createSpokenObservation, createWavFile } from '../../support/learning.ts';
import { createTestSchool } from '../../support/school.ts';

async function transcribeFile(file = createWavFile()) {
  const { teacher, childId } = await createTestSchool();
  return teacher.upload('/transcriptions', file, { childId });
}

it('sends only the audio, its language and the format to the full URL', async () => {
  const requests = await startAiEndpoint({ body: { text: 'Built a tower.' } });

  await transcribeFile();

  const [{ url, headers, body }] = requests;
  const formData = await new Response(body, { headers: { 'Content-Type': headers['content-type'] } }).formData();
  const { file, ...fields } = Object.fromEntries(formData);
  expect({ url, fileName: file.name, ...fields }).toEqual({
    url: '/inference',
    fileName: 'recording.wav',
    language: 'en',
    response_format: 'json',
  });
});

it('joins the lines of a transcript and drops silence markers', async () => {
  await startAiEndpoint({ body: { text: ' Built a\n tower. [BLANK_AUDIO]\n' } });

  expect((await transcribeFile()).body.text).toBe('Built a tower.');
});

it.each([
  ['[BLANK_AUDIO]', '400 NO_SPEECH', { body: { text: ' [BLANK_AUDIO]\n' } }],
  ['empty text', '400 NO_SPEECH', { body: { text: '' } }],
  ['a plain-text error', '503 AI_UNAVAILABLE', { status: 400, body: 'Invalid request' }],
  ['an error with status 200', '503 AI_UNAVAILABLE', { body: { error: 'failed to read audio data' } }],
  ['a timeout', '503 AI_UNAVAILABLE', { timeoutSeconds: 0.25 }],
])('answers %s with %s', async (_name, expectedError, response) => {
  await startAiEndpoint(response);

  expect(formatError(await transcribeFile())).toBe(expectedError);
});

it('refuses more than five minutes of audio', async () => {
  expect(formatError(await transcribeFile(createWavFile(301)))).toBe('413 AUDIO_TOO_LONG');
});

it('transcribes a saved recording in the output language', async () => {
  const school = await createTestSchool();
  const { id } = await createSpokenObservation(school);
  await school.principal.patch('/school', { languagePolicy: 'af' });

  const transcript = await readBody(school.teacher.post(`/observations/${id}/transcribe`));

  expect(transcript).toEqual({ text: FAKE_TRANSCRIPTS.af, language: 'af' });
});
