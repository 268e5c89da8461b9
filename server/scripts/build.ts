import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import rootPackageJson from '../../package.json';
import packageJson from '../package.json';
import { compileWebAssets } from './compileWebAssets';

const OUTPUT_DIRECTORY = 'dist';
const ASSET_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'assets');

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });

// @chanjang/core is a development dependency, so it is bundled and the output needs no workspace.
await build({
  entryPoints: ['src/main.ts', 'src/fileTasks.ts'],
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(packageJson.dependencies),
});

await mkdir(ASSET_DIRECTORY);
for (const [name, content] of await compileWebAssets()) await writeFile(path.join(ASSET_DIRECTORY, name), content);

// With these two files, `npm install` in a copy of the output installs the locked production dependencies only.
const { name, version, type, dependencies } = packageJson;
const { engines, overrides } = rootPackageJson;
const scripts = { start: 'NODE_ENV=production node main.js' };
const manifest = { name, version, private: true, type, engines, scripts, dependencies, overrides };
await writeFile(path.join(OUTPUT_DIRECTORY, 'package.json'), JSON.stringify(manifest, null, 2));
await copyFile('../package-lock.json', path.join(OUTPUT_DIRECTORY, 'package-lock.json'));
