import { onTestFinished, vi } from 'vitest';

import { createAttendanceSchool } from '../support/attendance.ts';
import { queryRows, runJobs } from '../support/server.ts';
import { startServerProcess } from '../support/server-process.ts';
import { startSmtpServer } from '../support/smtp-server.ts';

/** How often a test repeats a fault whose effect depends on its timing. */
export const ROUND_COUNT = Number(process.env.FAULT_ROUND_COUNT ?? 10);

export const APPLICATION_NAME = 'dassie_fault_test';

export function waitUntil(isConditionMet) {
  return vi.waitUntil(isConditionMet, { timeout: 60_000, interval: 20 });
}

export function waitForEmptyQueue() {
  return waitUntil(async () => (await countJobs()) === 0);
}

/** Returns a school, an SMTP server and a server process, all of which stop when the test ends. */
export async function createDeployment(environment = {}) {
  const school = await createAttendanceSchool();
  await runJobs();
  const emails = [];
  const deployment = {
    school,
    listEmails: (user) => emails.filter((email) => email.to.text === user.email),
    async startSmtp() {
      deployment.smtp = await startSmtpServer((email) => emails.push(email), deployment.smtp?.port);
    },
    async startInstance(overrides = {}) {
      const settings = { SMTP_URL: deployment.smtp.url, PGAPPNAME: APPLICATION_NAME, ...environment, ...overrides };
      const server = await startServerProcess(settings);
      onTestFinished(() => server.stopProcess());
      return server;
    },
  };
  await deployment.startSmtp();
  onTestFinished(async () => {
    await deployment.smtp.stopServer();
    await queryRows('delete from graphile_worker._private_jobs');
  });
  deployment.server = await deployment.startInstance();
  return deployment;
}

export async function countJobs(condition = 'true') {
  return (await queryRows(`select from graphile_worker.jobs where ${condition}`)).length;
}
