import { createAuthenticator } from './createAuthenticator';

function requestFailingCredential(code, message) {
  const get = jest.fn().mockRejectedValue(Object.assign(new Error(message), { code }));
  return createAuthenticator({ get }).getCredential({ challenge: 'AAAA' });
}

it.each([
  ['ERR_USER_CANCELLED', '작업을 완료할 수 없습니다.'],
  ['Passkey Get', 'UserCancelled'],
])('resolves to null for a cancellation with code %s', async (code, message) => {
  expect(await requestFailingCredential(code, message)).toBeNull();
});

it.each([
  ['biometricsDisabled', 'ERR_BIOMETRIC', 'Biometrics must be enabled'],
  ['noPasskey', 'Passkey Get', 'NoCredentials'],
  ['alreadyRegistered', 'Passkey Create', 'DomError: InvalidStateError - excluded credential'],
  ['unknown', 'Passkey Get', 'Interrupted'],
])('rejects with reason %s', async (reason, code, message) => {
  await expect(requestFailingCredential(code, message)).rejects.toMatchObject({ reason });
});
