import { sql } from 'kysely';
import { z } from 'zod';
import type { App } from '../../app';

export function registerHealthRoutes(app: App): void {
  app.get('/health', {
    schema: {
      summary: 'Check that the database is reachable and accepts writes',
      response: { 200: z.object({ status: z.string() }) },
    },
    async handler() {
      // A read-only database rejects this statement although it changes no row.
      await sql`update stores set name = name where false`.execute(app.dependencies.database);
      return { status: 'ok' };
    },
  });
}
