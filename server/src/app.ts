import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies.ts';
import { createErrorHandler, handleUnknownRoute } from './http/error-handler.ts';
import { createRequestLogger } from './http/request-logger.ts';
import { createApiRouter } from './routes.ts';

/** Headers outweigh the body of a poll, so those that matter only to obsolete browsers or to scripts are off. */
const SECURITY_HEADER_OPTIONS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", imgSrc: 'data:', styleSrc: "'unsafe-inline'", frameAncestors: "'none'" },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet(SECURITY_HEADER_OPTIONS));
  app.use(compression());
  app.use((_request, response, next) => {
    // The app corrects its clock by `Date`. `no-store` keeps personal data out of the phone's HTTP cache.
    response.set({ Date: dependencies.clock.getTime().toUTCString(), 'Cache-Control': 'no-store' });
    next();
  });
  app.use(express.json({ limit: '1mb' }));
  app.use(createApiRouter(dependencies).handleRequest);
  app.use(handleUnknownRoute);
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
