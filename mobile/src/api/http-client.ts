import axios, { type AxiosResponse, isAxiosError } from 'axios';

import { synchronizeClock } from '@/lib/clock';
import { useConnectionStore } from '@/store/connection';
import { useSessionStore } from '@/store/session';

import { RequestError } from './request-error';
import type { ErrorResponse } from './types';

const REQUEST_TIMEOUT_MS = 20_000;

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

function getAuthorizationHeader(): string | undefined {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

function recordResponse(response: AxiosResponse): AxiosResponse {
  useConnectionStore.setState({ isServerReachable: true });
  if (typeof response.headers.date === 'string') synchronizeClock(new Date(response.headers.date));
  return response;
}

/** A proxy's error page is not JSON, and the error body of a download arrives as bytes. */
function readErrorBody({ headers, data }: AxiosResponse<ErrorResponse | ArrayBuffer>): ErrorResponse | undefined {
  if (!String(headers['content-type']).includes('application/json')) return undefined;
  return 'byteLength' in data ? (JSON.parse(new TextDecoder().decode(data)) as ErrorResponse) : data;
}

function throwRequestError(error: unknown): never {
  if (!isAxiosError<ErrorResponse | ArrayBuffer>(error)) throw error;
  const { response } = error;
  if (!response) {
    useConnectionStore.setState({ isServerReachable: false });
    throw new RequestError('NETWORK_ERROR');
  }
  recordResponse(response);
  const body = readErrorBody(response);
  // A late response to a request that carried an earlier token must not end the current session.
  if (body?.code === 'UNAUTHENTICATED' && response.config.headers.Authorization === getAuthorizationHeader()) {
    useSessionStore.setState(({ token }) => ({ isTokenRejected: token !== null }));
  }
  throw new RequestError(body?.code ?? 'INTERNAL_ERROR', response.status, body?.details);
}

httpClient.interceptors.request.use(
  (config) => {
    config.headers.Authorization ??= getAuthorizationHeader();
    return config;
  },
  null,
  // The token is that of the user who is signed in at the moment of the call.
  { synchronous: true },
);
httpClient.interceptors.response.use(recordResponse, throwRequestError);
