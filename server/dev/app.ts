import cors from 'cors';
import express, { type Express } from 'express';
import { z } from 'zod';

import { createApp } from '../src/app.ts';
import { createErrorHandler } from '../src/http/error-handler.ts';
import { parseInput } from '../src/http/validation.ts';
import type { DevDependencies } from './dependencies.ts';
import { runAllJobs } from './jobs.ts';

const clockSchema = z.object({
  now: z.iso
    .datetime({ offset: true })
    .or(z.iso.datetime({ offset: true, precision: -1 }))
    .nullable(),
});

/** The production app, with the `/dev` routes and CORS for the browser preview. */
export function createDevApp(dependencies: DevDependencies): Express {
  const app = express();
  app.use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, exposedHeaders: ['Date', 'ETag'], maxAge: 3600 }));

  app.put('/dev/clock', express.json(), (request, response) => {
    dependencies.clock.setTime(parseInput(clockSchema, request.body).now);
    response.json({ now: dependencies.clock.getTime() });
  });
  app.post('/dev/jobs/run', async (_request, response) => {
    await runAllJobs(dependencies);
    response.status(204).end();
  });
  app.get('/dev/emails', (_request, response) => {
    response.json({
      items: dependencies.mailer.emails.map(({ to, subject, text, html }) => ({ to, subject, text, html })),
    });
  });
  app.get('/dev/push-messages', (_request, response) => {
    response.json({ items: dependencies.pushSender.messages });
  });

  app.use(createApp(dependencies));
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
