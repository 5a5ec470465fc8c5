import { expect, it, onTestFinished } from 'vitest';

import { createSmtpMailer } from '../../src/adapters/mailer.ts';
import { startSmtpServer } from '../support/smtp-server.ts';

async function sendThroughSmtp(overrides) {
  let receivedEmail;
  const smtpServer = await startSmtpServer((email) => (receivedEmail = email));
  onTestFinished(smtpServer.stopServer);
  const mailer = createSmtpMailer(smtpServer.url, 'dassie@example.com');
  await mailer.sendEmail({
    to: 'marli@example.com',
    senderName: 'Sunflower',
    subject: 'Hello',
    text: 'Hello',
    html: '<p>Hello</p>',
    attachments: [],
    ...overrides,
  });
  return receivedEmail;
}

it('delivers accented text intact', async () => {
  const email = await sendThroughSmtp({ subject: 'Zoë se verslag', text: 'Sê môre' });

  expect([email.subject, email.text.trim()]).toEqual(['Zoë se verslag', 'Sê môre']);
});

it('keeps a line break in a name from adding a header', async () => {
  const email = await sendThroughSmtp({ senderName: 'Sun\r\nX-Added: 1', subject: 'Hi\r\nX-Added: 1' });

  expect(email.headers.has('x-added')).toBe(false);
});
