import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';

import { ApiError, ERROR_STATUSES } from './errors.ts';

export function handleUnknownRoute(request: Request): never {
  throw new ApiError('NOT_FOUND', `No route matches method=${request.method} path=${request.path}`);
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express and its body parser mark a malformed request with a 4xx `status`.
  if (error instanceof Error && 'status' in error && Number(error.status) < 500) {
    return new ApiError(error.status === 413 ? 'PAYLOAD_TOO_LARGE' : 'VALIDATION_FAILED', error.message);
  }
  return new ApiError('INTERNAL_ERROR', 'Unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { code, message, details } = convertToApiError(error);
    if (code === 'INTERNAL_ERROR') logger.error({ error, requestId: response.get('X-Request-Id') }, 'Request failed');
    response.status(ERROR_STATUSES[code]).json({ code, message, details });
  };
}
