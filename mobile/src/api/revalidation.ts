import type { AxiosRequestConfig } from 'axios';

import { useSessionStore } from '@/store/session';

import { httpClient } from './http-client';

interface VersionedResponse<Data> {
  data: Data;
  etag?: string;
}

const latestResponses = new Map<string, VersionedResponse<unknown>>();

useSessionStore.subscribe(({ token }) => {
  if (token === null) latestResponses.clear();
});

/** Returns `previous` if the server confirms its ETag. Responses are `no-store`, so the system's cache does not. */
export async function revalidateResponse<Data>(
  config: AxiosRequestConfig,
  previous?: VersionedResponse<Data>,
): Promise<VersionedResponse<Data>> {
  const response = await httpClient.request<Data>({
    ...config,
    // Without `Cache-Control`, an HTTP stack may add `no-cache` to a conditional request, which rules out a 304.
    headers: previous?.etag ? { 'If-None-Match': previous.etag, 'Cache-Control': 'max-age=0' } : {},
    validateStatus: (status) => status === 200 || status === 304,
  });
  if (response.status === 304 && previous) return previous;
  const etag: unknown = response.headers.etag;
  return { data: response.data, etag: typeof etag === 'string' ? etag : undefined };
}

export async function revalidateLatestResponse<Data>(config: AxiosRequestConfig): Promise<Data> {
  const url = httpClient.getUri(config);
  const response = await revalidateResponse(config, latestResponses.get(url) as VersionedResponse<Data> | undefined);
  latestResponses.set(url, response);
  return response.data;
}
