import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that collects parsed mail. */
export async function startSmtpServer() {
  const mails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      mails.push(await simpleParser(stream));
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return { mails, smtpUrl: `smtp://127.0.0.1:${listener.address().port}`, stopSmtpServer: () => smtpServer.close() };
}
