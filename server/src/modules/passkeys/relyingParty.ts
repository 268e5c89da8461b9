import type { PasskeyPlatform } from '@chanjang/core';
import type { ServerConfig } from '../../config';

export function listPasskeyPlatforms({ iosAppId, androidApp }: ServerConfig): PasskeyPlatform[] {
  const platforms: PasskeyPlatform[] = [];
  if (iosAppId) platforms.push('ios');
  if (androidApp) platforms.push('android');
  return platforms;
}

export function getRelyingPartyId({ publicUrl }: ServerConfig): string {
  return new URL(publicUrl).hostname;
}

function toAndroidOrigin(certificateFingerprint: string): string {
  return `android:apk-key-hash:${Buffer.from(certificateFingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;
}

/** iOS reports the associated domain as its origin; Android reports the signing certificate of the app. */
export function getVerificationOptions(config: ServerConfig): { expectedRPID: string; expectedOrigin: string[] } {
  const expectedRPID = getRelyingPartyId(config);
  const iosOrigins = config.iosAppId ? [`https://${expectedRPID}`] : [];
  const androidOrigins = config.androidApp?.certificateFingerprints.map(toAndroidOrigin) ?? [];
  return { expectedRPID, expectedOrigin: [...iosOrigins, ...androidOrigins] };
}
