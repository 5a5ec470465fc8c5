import type pg from 'pg';
import type { Logger } from 'pino';

import type { AiAdapters } from './adapters/ai-adapters.ts';
import type { Clock } from './adapters/clock.ts';
import type { Mailer } from './adapters/mailer.ts';
import { deleteSavedFilesOnError, type MediaStore } from './adapters/media-store.ts';
import type { PushSender } from './adapters/push-sender.ts';
import { type Database, runDatabaseTransaction } from './db/connection.ts';
import type { PdfRenderer } from './pdf/renderer.ts';

export interface Settings {
  jwtSecret: string;
  /** The server's external URL, without a trailing slash. */
  publicUrl: string;
  /** The prefix of links that open the app, such as `dassie://`. */
  appLinkPrefix: string;
  /** Where the app can be installed, such as its store listings. */
  installUrls: { android?: string; ios?: string };
  /** Failed sign-ins, registrations and reset requests allowed from one IP address in 15 minutes. */
  addressAttemptLimit: number;
  /** Text generation and transcription requests allowed per school and day. */
  aiDailyLimit: number;
}

export interface Dependencies extends AiAdapters {
  settings: Settings;
  pool: pg.Pool;
  database: Database;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  mediaStore: MediaStore;
  pdfRenderer: PdfRenderer;
  pushSender?: PushSender;
}

/**
 * Calls `callback` with dependencies whose `database` is a transaction, so services compose atomically.
 * If `callback` throws, the files that it saved are deleted along with the rollback.
 */
export function runInTransaction<Result>(
  dependencies: Dependencies,
  callback: (transaction: Dependencies) => Promise<Result>,
): Promise<Result> {
  return runDatabaseTransaction(dependencies, (database) =>
    deleteSavedFilesOnError(dependencies.mediaStore, (mediaStore) =>
      callback({ ...dependencies, database, mediaStore }),
    ),
  );
}
