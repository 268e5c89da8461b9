import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from '../package.json';

const OUTPUT_DIRECTORY = 'dist';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });

// @chanjang/core is a development dependency, so it is bundled and the output needs no workspace.
await build({
  entryPoints: ['src/main.ts'],
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(packageJson.dependencies),
});
