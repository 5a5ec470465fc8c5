import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Listens on a loopback port and passes each parsed e-mail to `handleEmail`. `isStalled` withholds the greeting. */
export async function startSmtpServer(handleEmail, port = 0) {
  const controls = { isStalled: false };
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, callback) {
      if (!controls.isStalled) callback();
    },
    onData(stream, _session, callback) {
      simpleParser(stream)
        .then(handleEmail)
        .then(() => callback(), callback);
    },
  });
  // A killed client resets its connection.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return Object.assign(controls, {
    port: listener.address().port,
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stopServer: () => new Promise((resolve) => smtpServer.close(resolve)),
  });
}
