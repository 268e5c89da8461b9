// `npm run test:bundles` runs this file with Node's test runner.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { describe, it } from 'node:test';

/** Runs every config plugin as `expo prebuild` does, without writing the native projects. */
function introspectInfoPlist() {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, command, {
    cwd: path.join(__dirname, '..'),
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output).ios.infoPlist;
}

describe('Info.plist', () => {
  const infoPlist = introspectInfoPlist();

  it('adopts the scene life cycle, without which iOS 27 stops the app at launch', () => {
    const scenes = infoPlist.UIApplicationSceneManifest?.UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    assert.equal(scenes?.[0].UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  });

  it('has Bluetooth as its only background mode', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes, ['bluetooth-central']);
  });
});
