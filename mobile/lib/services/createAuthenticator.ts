import { LIMITS, type RegisterPasskeyRequest, type VerifyPasskeyRequest } from '@chanjang/core';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type * as Passkeys from 'react-native-passkeys';

type PasskeyLibrary = Pick<typeof Passkeys, 'isSupported' | 'create' | 'get'>;
export type RegistrationOptions = Parameters<PasskeyLibrary['create']>[0];
export type SignInOptions = Parameters<PasskeyLibrary['get']>[0];

/** The platform's passkey dialogs. Each resolves to null when the user cancels it, or rejects with a PasskeyError. */
export type Authenticator = {
  deviceName: string;
  isSupported: () => boolean;
  createCredential: (options: RegistrationOptions) => Promise<RegisterPasskeyRequest['credential'] | null>;
  getCredential: (options: SignInOptions) => Promise<VerifyPasskeyRequest['credential'] | null>;
};

type PasskeyErrorReason = 'noPasskey' | 'alreadyRegistered' | 'biometricsDisabled' | 'unknown';

export class PasskeyError extends Error {
  readonly reason: PasskeyErrorReason;

  constructor(reason: PasskeyErrorReason, cause: unknown) {
    super(`The passkey request failed with reason ${reason}.`, { cause });
    this.name = 'PasskeyError';
    this.reason = reason;
  }
}

/** The library identifies a failure by `code` on iOS and by `message` on Android. */
function handleNativeError(error: Error & { code?: string }): null {
  const { code, message } = error;
  if (code === 'ERR_USER_CANCELLED' || message.includes('UserCancelled')) return null;
  if (code === 'ERR_BIOMETRIC') throw new PasskeyError('biometricsDisabled', error);
  if (message.includes('NoCredentials')) throw new PasskeyError('noPasskey', error);
  if (message.includes('InvalidStateError')) throw new PasskeyError('alreadyRegistered', error);
  throw new PasskeyError('unknown', error);
}

export function createAuthenticator(library: PasskeyLibrary): Authenticator {
  const deviceName = Constants.deviceName?.trim() || (Platform.OS === 'ios' ? 'iPhone' : 'Android');

  return {
    deviceName: deviceName.slice(0, LIMITS.nameLength),
    isSupported: () => library.isSupported(),
    createCredential: (options) => library.create(options).catch(handleNativeError),
    getCredential: (options) => library.get(options).catch(handleNativeError),
  };
}
