import { DomainError, type VerifyPasskeyRequest } from '@chanjang/core';
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
  type PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/server';
import type { Dependencies } from '../../dependencies';
import { consumeChallenge, findPasskey, insertChallenge, updateSignCount } from './queries';
import { getRelyingPartyId, getVerificationOptions } from './relyingParty';

/** Lists no credentials: the device offers its own, so the response reveals no account. */
export async function createSignInOptions(dependencies: Dependencies): Promise<PublicKeyCredentialRequestOptionsJSON> {
  const rpID = getRelyingPartyId(dependencies.config);
  const options = await generateAuthenticationOptions({ rpID, userVerification: 'required' });
  await insertChallenge(dependencies, options.challenge, null);
  return options;
}

/** Returns the id of the user who registered the passkey. */
export async function verifyPasskey(dependencies: Dependencies, { credential }: VerifyPasskeyRequest): Promise<string> {
  const passkey = await findPasskey(dependencies.database, credential.id);
  if (!passkey) throw new DomainError('invalid_passkey');

  const verification = await verifyAuthenticationResponse({
    ...getVerificationOptions(dependencies.config),
    response: { ...credential, clientExtensionResults: {} },
    credential: { id: passkey.credentialId, publicKey: new Uint8Array(passkey.publicKey), counter: passkey.signCount },
    expectedChallenge: (challenge) => consumeChallenge(dependencies, challenge, null),
  }).catch(() => null);
  if (!verification?.verified) throw new DomainError('invalid_passkey');

  await updateSignCount(dependencies.database, passkey.id, verification.authenticationInfo.newCounter);
  return passkey.userId;
}
