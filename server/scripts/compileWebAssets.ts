import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import palette from '@chanjang/core/src/design/palette.json';
import { build, transform } from 'esbuild';
import postcss from 'postcss';
import tailwindcss, { type Config } from 'tailwindcss';
import createPlugin from 'tailwindcss/plugin.js';
import type { AssetName, WebAssets } from '../src/web/assets';

const WEB_DIRECTORY = fileURLToPath(new URL('../src/web', import.meta.url));
const BROWSER_TARGETS = ['chrome87', 'safari15'];

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

const TAILWIND_CONFIG: Config = {
  content: [path.join(WEB_DIRECTORY, '**/*.tsx')],
  theme: {
    colors: Object.fromEntries(Object.entries(palette).map(([name, color]) => [toKebabCase(name), color])),
    fontFamily: { sans: ['system-ui', '"Apple SD Gothic Neo"', '"Noto Sans CJK KR"', '"Malgun Gothic"', 'sans-serif'] },
    // iOS zooms in on a field whose text is smaller than 16 px.
    fontSize: {
      caption: ['0.8125rem', '1.125rem'],
      label: ['0.875rem', '1.25rem'],
      price: ['0.9375rem', '1.375rem'],
      body: ['1rem', '1.5rem'],
      heading: ['1.0625rem', '1.5rem'],
      title: ['1.25rem', '1.625rem'],
      figure: ['1.5rem', '2rem'],
      display: ['2rem', '2.5rem'],
    },
  },
  // `js:` styles apply once the script has run.
  plugins: [createPlugin(({ addVariant }) => addVariant('js', '[data-js] &'))],
};

function readSourceAsset(name: AssetName): Promise<Buffer> {
  return readFile(path.join(WEB_DIRECTORY, 'assets', name));
}

async function compileStyles(): Promise<Buffer> {
  const source = await readSourceAsset('styles.css');
  const { css } = await postcss(tailwindcss(TAILWIND_CONFIG)).process(source, { from: undefined });
  const { code } = await transform(css, { loader: 'css', minify: true, target: BROWSER_TARGETS });
  return Buffer.from(code);
}

async function compileScript(): Promise<Buffer> {
  const { outputFiles } = await build({
    entryPoints: [path.join(WEB_DIRECTORY, 'client/main.ts')],
    bundle: true,
    minify: true,
    target: BROWSER_TARGETS,
    write: false,
  });
  return Buffer.concat(outputFiles.map((file) => file.contents));
}

/** Compiles in memory, so that servers, tests and builds can run side by side. */
export async function compileWebAssets(): Promise<WebAssets> {
  const assets: Record<AssetName, Buffer> = {
    'styles.css': await compileStyles(),
    'script.js': await compileScript(),
    'icon.png': await readSourceAsset('icon.png'),
    'preview.png': await readSourceAsset('preview.png'),
  };
  return new Map(Object.entries(assets));
}
