import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import packageJson from '../../package.json' with { type: 'json' };
import { clock, databaseUrl, dependencies, mediaDirectory } from './server.ts';

const START_SCRIPT = packageJson.scripts.start;
const ALLOCATOR_ENVIRONMENT = Object.fromEntries(START_SCRIPT.match(/MALLOC_\S+/g).map((entry) => entry.split('=')));

/** Forks a module that logs its listening `address` as a JSON line, and resolves once it has. */
export async function forkHttpServer(moduleUrl, options) {
  const child = fork(moduleUrl, { execArgv: [], ...options, stdio: ['ignore', 'pipe', 'inherit', 'ipc'] });
  const exitPromise = once(child, 'exit');
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"address"')) resolve(JSON.parse(line).address.port);
    });
    exitPromise.then(([exitCode]) => reject(new Error(`moduleUrl=${moduleUrl} ended with exitCode=${exitCode}`)));
  });
  return {
    child,
    origin: `http://127.0.0.1:${port}`,
    /** Resolves to the exit code. */
    async stopProcess(signal = 'SIGKILL') {
      child.kill(signal);
      return (await exitPromise)[0];
    },
  };
}

function getClockOffset() {
  return clock.getTime() - Date.now();
}

/** Starts the compiled production server on a free loopback port, with the test server's data, secret and time. */
export async function startServerProcess(environment) {
  const server = await forkHttpServer(new URL('server-entry.js', import.meta.url), {
    execArgv: START_SCRIPT.match(/--\S+/g),
    env: {
      ...ALLOCATOR_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      JWT_SECRET: dependencies.settings.jwtSecret,
      PUBLIC_URL: dependencies.settings.publicUrl,
      MAIL_FROM: 'dassie@example.com',
      MEDIA_DIRECTORY: mediaDirectory,
      HOST: '127.0.0.1',
      PORT: 0,
      CLOCK_OFFSET_MS: getClockOffset(),
      ...environment,
    },
  });
  async function synchronizeClock() {
    server.child.send({ offsetMs: getClockOffset() });
    await once(server.child, 'message');
  }
  return { ...server, synchronizeClock };
}
