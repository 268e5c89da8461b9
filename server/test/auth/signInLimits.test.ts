import { generateClientAddress } from '@chanjang/dev/test/apiClient';
import { generateEmail, readSignInCode } from '@chanjang/dev/test/shopFixture';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { muteLog } from '../support/serverLog';
import { app, guest, mailer, setTime, transport } from '../support/testServer';

/** Returns the sign-in requests for `email` of a client with a fixed IP address. */
function createClient(email, clientAddress = generateClientAddress()) {
  const headers = { 'x-forwarded-for': clientAddress };
  const verifyCode = (code) => guest.send('POST', '/auth/verify', { email, code }, headers);
  return {
    requestCode: () => guest.send('POST', '/auth/request-code', { email }, headers),
    readCode: () => readSignInCode(transport, email),
    verifyCode,
    verifyWrongCode: async () =>
      verifyCode((await readSignInCode(transport, email)) === '000000' ? '000001' : '000000'),
  };
}

/** Returns the last of `count` sequential responses. */
async function repeatRequest(count, sendRequest) {
  for (let index = 1; index < count; index++) await sendRequest();
  return sendRequest();
}

async function requestOwnerCode() {
  const email = generateEmail();
  const owner = createClient(email);
  await owner.requestCode();
  return { email, owner, code: await owner.readCode() };
}

describe('code requests', () => {
  it("rejects a client's sixth request for one e-mail address, and states the wait", async () => {
    const client = createClient(generateEmail());
    await repeatRequest(5, client.requestCode);
    setTime('2027-03-10T01:18:00Z');

    expect(await client.requestCode()).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': '720' },
      body: { message: 'Too many attempts. Try again in 12 minutes' },
    });
  });

  it('accepts requests again after 30 minutes', async () => {
    const client = createClient(generateEmail());
    await repeatRequest(10, client.requestCode);
    setTime('2027-03-10T01:30:00Z');

    expect((await client.requestCode()).statusCode).toBe(200);
  });

  it('accepts a request after 25 from another client', async () => {
    const email = generateEmail();
    await repeatRequest(25, createClient(email).requestCode);

    expect((await createClient(email).requestCode()).statusCode).toBe(200);
  });

  it('rejects the 21st request for one e-mail address from different clients', async () => {
    const email = generateEmail();

    expect((await repeatRequest(21, () => createClient(email).requestCode())).statusCode).toBe(429);
  });

  it('rejects the 31st request of one client for different e-mail addresses', async () => {
    const clientAddress = generateClientAddress();

    const response = await repeatRequest(31, () => createClient(generateEmail(), clientAddress).requestCode());

    expect(response.statusCode).toBe(429);
  });

  it('counts the addresses of one IPv6 /64 network as one client', async () => {
    const email = generateEmail();
    await repeatRequest(5, createClient(email, '2001:db8:0:1::1').requestCode);

    expect((await createClient(email, '2001:db8:0:1:a:b:c:d').requestCode()).statusCode).toBe(429);
  });

  it("replaces a client's previous code", async () => {
    const { owner, code } = await requestOwnerCode();
    await owner.requestCode();

    expect((await owner.verifyCode(code)).statusCode).toBe(401);
  });

  it('keeps a code valid when another client requests one', async () => {
    const { email, owner, code } = await requestOwnerCode();
    await createClient(email).requestCode();

    expect((await owner.verifyCode(code)).statusCode).toBe(200);
  });
});

describe('mail outage', () => {
  beforeEach(() => muteLog(app));

  it('does not count a mail that was not sent', async () => {
    const client = createClient(generateEmail());
    const sendMail = vi.spyOn(mailer, 'send').mockRejectedValue(new Error('connection refused'));
    await repeatRequest(5, client.requestCode);
    sendMail.mockRestore();

    expect((await client.requestCode()).statusCode).toBe(200);
  });

  it('keeps the previous code valid', async () => {
    const { owner, code } = await requestOwnerCode();
    vi.spyOn(mailer, 'send').mockRejectedValueOnce(new Error('connection refused'));
    await owner.requestCode();

    expect((await owner.verifyCode(code)).statusCode).toBe(200);
  });
});

describe('wrong codes', () => {
  it.each([
    [4, 200],
    [5, 401],
  ])("after %i of the requesting client's own, returns %i for the correct code", async (count, expectedStatus) => {
    const { owner, code } = await requestOwnerCode();
    await Promise.all(Array.from({ length: count }, owner.verifyWrongCode));

    expect((await owner.verifyCode(code)).statusCode).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('after one each from %i other clients, returns %i to a further client', async (count, expectedStatus) => {
    const { email, code } = await requestOwnerCode();
    await Promise.all(Array.from({ length: count }, () => createClient(email).verifyWrongCode()));

    expect((await createClient(email).verifyCode(code)).statusCode).toBe(expectedStatus);
  });

  it('accepts the code of the requesting client after 10 from other clients', async () => {
    const { email, owner, code } = await requestOwnerCode();
    await repeatRequest(10, () => createClient(email).verifyWrongCode());

    expect((await owner.verifyCode(code)).statusCode).toBe(200);
  });

  it('accepts the code from a new IP address after 10 from one other client', async () => {
    const { email, code } = await requestOwnerCode();
    await repeatRequest(10, createClient(email).verifyWrongCode);

    expect((await createClient(email).verifyCode(code)).statusCode).toBe(200);
  });

  it.each([
    [4, 'The code is wrong. Attempts left: 1'],
    [5, 'The code is no longer valid. Request a new code'],
  ])('responds to attempt %i with "%s"', async (count, expectedMessage) => {
    const { owner } = await requestOwnerCode();

    expect((await repeatRequest(count, owner.verifyWrongCode)).body.message).toBe(expectedMessage);
  });
});
