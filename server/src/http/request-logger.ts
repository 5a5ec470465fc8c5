import { randomUUID } from 'node:crypto';

import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs no headers, query string or body: they hold tokens and personal data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    response.set('X-Request-Id', requestId);
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ requestId, method, path, status: response.statusCode, durationMs }, 'Request completed');
    });
    next();
  };
}
