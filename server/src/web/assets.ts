import { readFile } from 'node:fs/promises';

export const ASSET_TYPES = {
  'styles.css': 'text/css; charset=utf-8',
  'script.js': 'text/javascript; charset=utf-8',
  'icon.png': 'image/png',
  'preview.png': 'image/png',
};

export type AssetName = keyof typeof ASSET_TYPES;

/** File contents by AssetName. */
export type WebAssets = Map<string, Buffer>;

export async function readWebAssets(directory: URL): Promise<WebAssets> {
  const assets: WebAssets = new Map();
  for (const name of Object.keys(ASSET_TYPES)) assets.set(name, await readFile(new URL(name, directory)));
  return assets;
}
