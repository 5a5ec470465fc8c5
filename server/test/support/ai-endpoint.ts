import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { createAiAdapters } from '../../src/adapters/ai-adapters.ts';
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
export async function startAiEndpoint({ body, status = 200, headers = {}, timeoutSeconds = 30 }) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    if (body) response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const origin = `http://127.0.0.1:${server.address().port}`;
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
