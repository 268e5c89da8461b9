import { randomUUID } from 'node:crypto';
import { DomainError, type Passkey, type RegisterPasskeyRequest } from '@chanjang/core';
import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type PublicKeyCredentialCreationOptionsJSON,
} from '@simplewebauthn/server';
import type { Dependencies } from '../../dependencies';
import type { Session } from '../auth/sessions';
import { consumeChallenge, insertChallenge, insertPasskey, listPasskeys } from './queries';
import { getRelyingPartyId, getVerificationOptions } from './relyingParty';

export async function createRegistrationOptions(
  dependencies: Dependencies,
  { user }: Session,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  const passkeys = await listPasskeys(dependencies.database, user.id);
  const options = await generateRegistrationOptions({
    rpName: 'Chanjang',
    rpID: getRelyingPartyId(dependencies.config),
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.email,
    excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await insertChallenge(dependencies, options.challenge, user.id);
  return options;
}

export async function registerPasskey(
  dependencies: Dependencies,
  { user }: Session,
  { name, credential }: RegisterPasskeyRequest,
): Promise<Passkey> {
  // The library throws for most invalid responses.
  const verification = await verifyRegistrationResponse({
    ...getVerificationOptions(dependencies.config),
    response: { ...credential, clientExtensionResults: {} },
    expectedChallenge: (challenge) => consumeChallenge(dependencies, challenge, user.id),
  }).catch(() => null);
  if (!verification?.verified) throw new DomainError('invalid_passkey');

  const { id: credentialId, publicKey, counter: signCount } = verification.registrationInfo.credential;
  const createdAt = dependencies.clock.now().toISOString();
  const row = { id: randomUUID(), userId: user.id, name, credentialId, publicKey, signCount, createdAt };
  const passkey = await insertPasskey(dependencies.database, row);
  if (!passkey) throw new DomainError('invalid_passkey');
  return passkey;
}
