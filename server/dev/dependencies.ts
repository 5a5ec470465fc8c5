import { pino, stdSerializers } from 'pino';

import type { AiAdapters } from '../src/adapters/ai-adapters.ts';
import type { Mailer } from '../src/adapters/mailer.ts';
import { createDiskMediaStore } from '../src/adapters/media-store.ts';
import { connectDatabase } from '../src/db/connection.ts';
import type { Dependencies, Settings } from '../src/dependencies.ts';
import { createPdfRenderer } from '../src/pdf/renderer.ts';
import { fakeCommentGenerator, fakeTranscriber } from '../test/support/ai-fakes.ts';
import { RecordingMailer, RecordingPushSender, SettableClock } from './stand-ins.ts';

export interface DevDependencies extends Dependencies {
  clock: SettableClock;
  mailer: RecordingMailer;
  pushSender: RecordingPushSender;
}

interface DevOptions {
  databaseUrl: string;
  mediaDirectory: string;
  settings?: Partial<Settings>;
  realMailer?: Mailer;
  /** Each replaces its fake. */
  realAiAdapters?: AiAdapters;
}

/** The dependencies of the dev entry, the tests and the benchmark. */
export function createDevDependencies({
  databaseUrl,
  mediaDirectory,
  settings,
  realMailer,
  realAiAdapters,
}: DevOptions): DevDependencies {
  // Unlike the production logger, this one prints error messages.
  const logger = pino({ level: process.env.LOG_LEVEL ?? 'error', serializers: { error: stdSerializers.err } });
  return {
    ...connectDatabase(databaseUrl, logger),
    settings: {
      jwtSecret: 'a-secret-for-development-only-0123456789',
      publicUrl: 'https://dassie.example',
      appLinkPrefix: 'dassie://',
      installUrls: { android: 'https://example.com/android', ios: 'https://example.com/ios' },
      addressAttemptLimit: 1_000_000,
      aiDailyLimit: 1_000_000,
      ...settings,
    },
    logger,
    clock: new SettableClock(),
    mailer: new RecordingMailer(realMailer),
    mediaStore: createDiskMediaStore(mediaDirectory),
    pdfRenderer: createPdfRenderer(new URL('pdf-worker.js', import.meta.url)),
    pushSender: new RecordingPushSender(),
    commentGenerator: fakeCommentGenerator,
    transcriber: fakeTranscriber,
    ...realAiAdapters,
  };
}
