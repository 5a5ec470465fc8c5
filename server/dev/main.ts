import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { createAiAdapters } from '../src/adapters/ai-adapters.ts';
import { createSmtpMailer } from '../src/adapters/mailer.ts';
import { parseAiConfig } from '../src/config.ts';
import { exitWithStartupError, prepareDatabase, startServer } from '../src/startup.ts';
import { createDevApp } from './app.ts';
import { createDatabaseIfMissing, DEV_DATABASE_URL, dropDatabase, getSiblingDatabaseUrl } from './database.ts';
import { seedDemoSchoolIfMissing } from './demo/seed.ts';
import { createDevDependencies } from './dependencies.ts';

async function main(): Promise<void> {
  const { PORT = '4000', PUBLIC_URL, APP_LINK_PREFIX, SMTP_URL, MAIL_FROM = 'dassie@example.com' } = process.env;
  // `--scratch-database=<suffix>` uses a separate database, which is emptied at every start.
  const scratchSuffix = parseArgs({ options: { 'scratch-database': { type: 'string' } } }).values['scratch-database'];
  const databaseUrl = scratchSuffix ? getSiblingDatabaseUrl(scratchSuffix) : DEV_DATABASE_URL;
  const mediaDirectory = fileURLToPath(new URL(`../.media${new URL(databaseUrl).pathname}`, import.meta.url));
  if (scratchSuffix) {
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true, force: true });
  }
  await createDatabaseIfMissing(databaseUrl);

  const publicUrl = PUBLIC_URL ?? `http://localhost:${PORT}`;
  const aiConfig = parseAiConfig(process.env);
  const dependencies = createDevDependencies({
    databaseUrl,
    mediaDirectory,
    settings: {
      publicUrl,
      appLinkPrefix: APP_LINK_PREFIX ?? 'http://localhost:8081/',
      aiDailyLimit: aiConfig.AI_DAILY_LIMIT,
    },
    realAiAdapters: createAiAdapters(aiConfig),
    realMailer: SMTP_URL ? createSmtpMailer(SMTP_URL, MAIL_FROM) : undefined,
  });
  await prepareDatabase(dependencies);
  await seedDemoSchoolIfMissing(dependencies);
  await startServer(dependencies, createDevApp(dependencies), Number(PORT));
  console.log(`Dassie API: ${publicUrl} (sent e-mail: ${publicUrl}/dev/emails)`);
}

main().catch(exitWithStartupError);
