// `npm run test:bundles` runs this file with Node's test runner.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

const MOBILE_DIRECTORY = path.join(__dirname, '..');
const CACHE_DIRECTORY = path.join(MOBILE_DIRECTORY, '../node_modules/.cache/bundle-check');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist/bundle-check');
const API_URL = 'https://api.chanjang.example';
const MAX_BUNDLE_BYTES = 10_000_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

/** The hermes-compiler package has no binary for Linux on Arm, where the bundles stay JavaScript. */
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

function exportBundles() {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const options = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...(hasHermesCompiler ? [] : ['--no-bytecode'])];

  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: API_URL,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Metro caches modules in TMPDIR with API_URL inlined. A release build must not reuse them.
      TMPDIR: CACHE_DIRECTORY,
    },
  });
}

function readBundle(platform: string) {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const modulePaths: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;

  return {
    content: readFileSync(bundlePath),
    modulePaths,
    projectModulePaths: modulePaths.filter((modulePath) => !modulePath.includes('node_modules/')),
  };
}

function findMatches(modulePaths: string[], pattern: RegExp) {
  return modulePaths.filter((modulePath) => pattern.test(modulePath));
}

describe('production bundles', () => {
  before(exportBundles);

  for (const platform of ['ios', 'android']) {
    describe(platform, () => {
      it('contains the production entry', () => {
        assert.ok(readBundle(platform).projectModulePaths.includes('/mobile/index.tsx'));
      });

      it('contains the value of EXPO_PUBLIC_API_URL', () => {
        assert.ok(readBundle(platform).content.includes(API_URL));
      });

      it('contains the compiled Tailwind styles', () => {
        assert.ok(readBundle(platform).content.includes('$compiled'));
      });

      it('contains no module from dev/ or server/', () => {
        assert.deepEqual(findMatches(readBundle(platform).projectModulePaths, /^\/(dev|server)\//), []);
      });

      it('contains no fake, mock, seed or test module', () => {
        assert.deepEqual(
          findMatches(readBundle(platform).projectModulePaths, /[Ff]ake|[Mm]ock|[Ss]eed|[/.]test[/.]/),
          [],
        );
      });

      it('contains no browser or test library', () => {
        const pattern = /node_modules\/(react-native-web|@testing-library|jest[^/]*)\//;

        assert.deepEqual(findMatches(readBundle(platform).modulePaths, pattern), []);
      });

      it('contains no test login', () => {
        assert.equal(readBundle(platform).content.includes('@chanjang.test'), false);
      });

      it('is at most 10 MB', (context) => {
        const byteCount = readBundle(platform).content.length;
        context.diagnostic(`${platform} bundle: ${byteCount} bytes`);

        assert.ok(
          byteCount <= MAX_BUNDLE_BYTES,
          `The bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}.`,
        );
      });

      if (hasHermesCompiler) {
        it('is Hermes bytecode', () => {
          assert.equal(readBundle(platform).content.toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
        });
      }
    });
  }
});
