import { onTestFinished } from 'vitest';

import { createAiAdapters } from '../../src/adapters/ai-adapters.ts';
import { startAiServer } from './ai-server.ts';
import { dependencies } from './server.ts';

/** Replaces some of the server's dependencies until the test ends. */
export function overrideDependencies(overrides) {
  const originals = { ...dependencies };
  Object.assign(dependencies, overrides);
  onTestFinished(() => void Object.assign(dependencies, originals));
}

/**
 * Points the real adapters at a loopback server until the test ends, and returns the requests that it receives.
 * Without a `body`, the server never answers.
 */
export async function startAiEndpoint({ timeoutSeconds = 30, ...response }) {
  const { origin, requests, stopServer } = await startAiServer(response);
  onTestFinished(stopServer);
  overrideDependencies(
    createAiAdapters({
      AI_CHAT_URL: `${origin}/v1/chat/completions`,
      AI_CHAT_MODEL: 'chat-model',
      AI_CHAT_API_KEY: 'chat-key',
      AI_TRANSCRIPTION_URL: `${origin}/inference`,
      AI_TIMEOUT_SECONDS: timeoutSeconds,
    }),
  );
  return requests;
}

export function buildCompletion(content, finishReason = 'stop') {
  return { choices: [{ message: { role: 'assistant', content }, finish_reason: finishReason }] };
}
