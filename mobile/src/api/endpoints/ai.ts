import { sendRequest } from '../request';
import type { AiServices, GeneratedText, Language, SuggestionRequest, WritingLanguages } from '../types';

/** Longer than the server waits for its model, so that a slow model is not reported as a lost connection. */
const AI_REQUEST_CONFIG = { timeout: 120_000 };

export function getAiServices(): Promise<AiServices> {
  return sendRequest('get', '/ai/services', {});
}

export function getWritingLanguages(childId: string): Promise<WritingLanguages> {
  return sendRequest('get', '/children/{childId}/writing-languages', { path: { childId } });
}

export function generateComment(reportId: string, language: Language): Promise<GeneratedText> {
  return sendRequest('post', '/assessments/{reportId}/generate-comment', {
    path: { reportId },
    body: { language },
    config: AI_REQUEST_CONFIG,
  });
}

export function generateSuggestion(body: SuggestionRequest): Promise<GeneratedText> {
  return sendRequest('post', '/red-flags/generate-suggestion', { body, config: AI_REQUEST_CONFIG });
}

export function transcribeObservation(observationId: string): Promise<GeneratedText> {
  return sendRequest('post', '/observations/{observationId}/transcribe', {
    path: { observationId },
    config: AI_REQUEST_CONFIG,
  });
}

export async function transcribeRecording(
  childId: string,
  appendFile: (formData: FormData) => Promise<void>,
): Promise<GeneratedText> {
  const body = new FormData();
  body.append('childId', childId);
  await appendFile(body);
  return sendRequest('post', '/transcriptions', { body });
}
