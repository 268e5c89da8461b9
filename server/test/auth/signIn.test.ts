import { generateEmail, readSignInCode } from '@chanjang/dev/test/shopFixture';
import { describe, expect, it, vi } from 'vitest';
import { muteLog } from '../support/serverLog';
import { app, createShop, database, guest, mailer, setTime, signIn, transport } from '../support/testServer';

async function requestCode(email = generateEmail()) {
  await guest.post('/auth/request-code', { email });
  return { email, code: await readSignInCode(transport, email) };
}

describe('sign-in codes', () => {
  it('signs in a new user, who has no store', async () => {
    const user = await signIn();

    expect(await user.get('/me')).toMatchObject({ user: { email: user.email }, member: null, store: null });
  });

  it('ignores letter case and spaces in the address and the code', async () => {
    const { email, code } = await requestCode();

    const response = await guest.send('POST', '/auth/verify', {
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(response.statusCode).toBe(200);
  });

  it('rejects a code that was already used', async () => {
    const credentials = await requestCode();
    await guest.post('/auth/verify', credentials);

    const response = await guest.send('POST', '/auth/verify', credentials);

    expect(response.body.code).toBe('invalid_code');
  });

  it('rejects a code after ten minutes', async () => {
    const credentials = await requestCode();
    setTime('2027-03-10T01:10:00Z');

    const response = await guest.send('POST', '/auth/verify', credentials);

    expect(response.body.code).toBe('invalid_code');
  });

  it('does not store the code in plain text', async () => {
    const { email, code } = await requestCode();

    const row = await database
      .selectFrom('signInCodes')
      .select('codeHash')
      .where('email', '=', email)
      .executeTakeFirst();

    expect(row.codeHash).not.toContain(code);
  });

  it('gives the same response for a known and an unknown address', async () => {
    const { email } = await signIn();

    const knownResponse = await guest.post('/auth/request-code', { email });
    const unknownResponse = await guest.post('/auth/request-code', { email: generateEmail() });

    expect([knownResponse, unknownResponse]).toEqual([{}, {}]);
  });

  it('writes the mail in the language of the request', async () => {
    await guest.post('/auth/request-code', { email: generateEmail() }, { 'accept-language': 'ko-KR' });

    expect(mailer.mails.at(-1).subject).toBe('찬장 로그인 인증번호');
  });

  it('returns mail_failed when the mail cannot be sent', async () => {
    muteLog(app);
    vi.spyOn(mailer, 'send').mockRejectedValueOnce(new Error('connection refused'));

    const response = await guest.send('POST', '/auth/request-code', { email: generateEmail() });

    expect(response.body.code).toBe('mail_failed');
  });
});

describe('sessions', () => {
  it('expires a session after 90 days without use', async () => {
    const user = await signIn();
    setTime('2027-06-09T01:00:00Z');

    expect((await user.send('GET', '/me')).statusCode).toBe(401);
  });

  it('extends a session on use', async () => {
    const user = await signIn();
    setTime('2027-06-01T01:00:00Z');
    await user.get('/me');
    setTime('2027-08-01T01:00:00Z');

    expect((await user.send('GET', '/me')).statusCode).toBe(200);
  });

  it('does not store the token in plain text', async () => {
    const { token } = await signIn();

    const rows = await database.selectFrom('sessions').selectAll().execute();

    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('ends the session on sign-out', async () => {
    const { owner } = await createShop();

    await owner.delete('/auth/session');

    expect((await owner.send('GET', '/me')).statusCode).toBe(401);
  });
});
