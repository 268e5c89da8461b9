import { createApiClient } from '@chanjang/dev/test/apiClient';
import { generateEmail } from '@chanjang/dev/test/shopFixture';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/smtpMailer';
import { buildServerForTest } from '../support/isolatedServer';
import { startSmtpServer } from '@chanjang/dev/test/smtpServer';
import { database } from '../support/testServer';

it.each(['en', 'ko'])('signs in with the only six-digit number of a mail received over SMTP (%s)', async (language) => {
  const { mails, smtpUrl, stopSmtpServer } = await startSmtpServer();
  const { transport } = buildServerForTest({ database, mailer: createSmtpMailer(smtpUrl, 'chanjang@example.com') });
  onTestFinished(stopSmtpServer);
  const guest = createApiClient(transport);
  const email = generateEmail();

  await guest.post('/auth/request-code', { email }, { 'accept-language': language });
  const codes = mails[0].text.match(/\d{6}/g);
  const response = await guest.send('POST', '/auth/verify', { email, code: codes[0] });

  expect(codes).toHaveLength(1);
  expect(response.body).toEqual({ token: expect.any(String) });
});
