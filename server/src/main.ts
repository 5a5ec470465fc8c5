import sharp from 'sharp';

import { createAiAdapters } from './adapters/ai-adapters.ts';
import { systemClock } from './adapters/clock.ts';
import { createSmtpMailer } from './adapters/mailer.ts';
import { createDiskMediaStore } from './adapters/media-store.ts';
import { createApp } from './app.ts';
import { parseConfig } from './config.ts';
import { connectDatabase } from './db/connection.ts';
import type { Dependencies } from './dependencies.ts';
import { createLogger } from './lib/logger.ts';
import { createPdfRenderer } from './pdf/renderer.ts';
import { assertMediaDirectoryWritable, exitWithStartupError, prepareDatabase, startServer } from './startup.ts';

const ADDRESS_ATTEMPT_LIMIT = 600;

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  await assertMediaDirectoryWritable(config.MEDIA_DIRECTORY);
  // Each image arrives in a new buffer, so libvips' operation cache would hold memory without a hit.
  sharp.cache(false);
  const logger = createLogger(config.LOG_LEVEL);
  const dependencies: Dependencies = {
    ...connectDatabase(config.DATABASE_URL, logger),
    ...createAiAdapters(config),
    settings: {
      jwtSecret: config.JWT_SECRET,
      publicUrl: config.PUBLIC_URL,
      appLinkPrefix: 'dassie://',
      installUrls: { android: config.ANDROID_APP_URL, ios: config.IOS_APP_URL },
      addressAttemptLimit: ADDRESS_ATTEMPT_LIMIT,
      aiDailyLimit: config.AI_DAILY_LIMIT,
    },
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    mediaStore: createDiskMediaStore(config.MEDIA_DIRECTORY),
    pdfRenderer: createPdfRenderer(new URL('pdf/worker.js', import.meta.url)),
  };
  await prepareDatabase(dependencies);
  const app = createApp(dependencies).set('trust proxy', config.TRUSTED_PROXIES);
  await startServer(dependencies, app, config.PORT, config.HOST);
}

main().catch(exitWithStartupError);
