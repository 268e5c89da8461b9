import type { Mail, Mailer } from '@chanjang/server/src/dependencies';

export type FakeMailer = Mailer & { mails: Mail[] };

/** Records mail in memory instead of sending it. */
export function createFakeMailer(onSend?: (mail: Mail) => void): FakeMailer {
  const mails: Mail[] = [];
  return {
    mails,
    async send(mail) {
      mails.push(mail);
      onSend?.(mail);
    },
  };
}
