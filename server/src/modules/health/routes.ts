import { sql } from 'kysely';
import { z } from 'zod';
import type { App } from '../../app';

export function registerHealthRoutes(app: App): void {
  app.get('/health', {
    schema: { response: { 200: z.object({ status: z.string() }) } },
    async handler() {
      await sql`select 1`.execute(app.dependencies.database);
      return { status: 'ok' };
    },
  });
}
