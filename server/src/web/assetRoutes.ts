import { hash } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { App } from '../app';
import { ASSET_TYPES, type WebAssets } from './assets';

type VersionedAssets = { assets: WebAssets; version: string };
type GetAssets = () => Promise<VersionedAssets>;

function addVersion(assets: WebAssets): VersionedAssets {
  return { assets, version: hash('sha256', Buffer.concat([...assets.values()])).slice(0, 12) };
}

/** Returns the path below which the assets are served. It changes whenever their content does. */
export async function getAssetPath(request: FastifyRequest): Promise<string> {
  const { version } = await request.server.getDecorator<GetAssets>('getAssets')();
  return `/assets/${version}`;
}

/** The assets are loaded once, on first use. */
export function registerAssetRoutes(app: App): void {
  let versionedAssets: Promise<VersionedAssets> | undefined;
  const getAssets: GetAssets = () => (versionedAssets ??= app.dependencies.loadWebAssets().then(addVersion));
  app.decorate('getAssets', getAssets);

  for (const [name, contentType] of Object.entries(ASSET_TYPES)) {
    app.get(`/assets/:version/${name}`, {
      schema: { params: z.object({ version: z.string() }) },
      async handler(request, reply) {
        const { assets, version } = await getAssets();
        // A link preview or another instance can name another version. It gets the current content, uncached.
        if (request.params.version === version) reply.header('cache-control', 'public, max-age=31536000, immutable');
        return reply.header('cross-origin-resource-policy', 'cross-origin').type(contentType).send(assets.get(name));
      },
    });
  }
}
