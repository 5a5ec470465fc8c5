import type { ErrorCode, ErrorResponse } from './types';

export type RequestErrorCode = ErrorCode | 'FILE_MISSING' | 'NETWORK_ERROR' | 'WRITES_REJECTED';

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    /** The HTTP status, or undefined if no response arrived. */
    readonly status?: number,
    readonly details?: ErrorResponse['details'],
  ) {
    super(`Request failed with code=${code} status=${status ?? 'none'}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

/** Whether the request itself is at fault, so that sending it again unchanged would fail again. */
export function isRejection(error: unknown): error is RequestError {
  if (!(error instanceof RequestError)) return false;
  if (error.status === undefined) return error.code === 'FILE_MISSING';
  return error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
}
