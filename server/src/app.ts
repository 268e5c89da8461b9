import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies';

declare module 'fastify' {
  interface FastifyInstance {
    dependencies: Dependencies;
  }
}

/** A Fastify instance whose request and response types are inferred from the zod schemas of each route. */
export type App = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;
