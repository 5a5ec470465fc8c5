/** An OpenAI-compatible endpoint that the operator runs. */
export interface AiEndpoint {
  /** The full URL, including its path. */
  url: string;
  model?: string;
  apiKey?: string;
  timeoutMs: number;
}

/** The production log omits messages, so `code` names the cause for the operator. */
export class AiEndpointError extends Error {
  constructor(readonly code: string) {
    super(`The AI endpoint failed with code=${code}`);
  }
}

/** Posts `body` as multipart data or as JSON, and returns the JSON response. The timeout includes reading it. */
export async function postToEndpoint(
  { url, apiKey, timeoutMs }: AiEndpoint,
  body: FormData | object,
): Promise<unknown> {
  const isMultipart = body instanceof FormData;
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
      ...(!isMultipart && { 'Content-Type': 'application/json' }),
    },
    body: isMultipart ? body : JSON.stringify(body),
    // A redirect would send a child's data to an address that the operator did not configure.
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new AiEndpointError(`HTTP_${response.status}`);
  }
  return response.json();
}
