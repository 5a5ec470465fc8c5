import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';

import { createSmtpMailer } from '../../src/adapters/mailer.ts';

async function sendThroughSmtp(overrides) {
  let receivedEmail;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      receivedEmail = await simpleParser(stream);
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${listener.address().port}`, 'dassie@example.com');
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
