import {
  customerSchema,
  ERROR_DEFINITIONS,
  memberSchema,
  menuDaySchema,
  menuItemSchema,
  orderSchema,
  saleSchema,
  storeSchema,
} from '@chanjang/core';
import fastifySwagger from '@fastify/swagger';
import { createJsonSchemaTransform, createJsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';
import packageJson from '../../package.json';
import type { App } from '../app';

const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_DEFINITIONS)),
  message: z.string(),
  details: z.record(z.string(), z.unknown()),
});

const COMPONENT_SCHEMAS = {
  Customer: customerSchema,
  Error: errorResponseSchema,
  Member: memberSchema,
  MenuDay: menuDaySchema,
  MenuItem: menuItemSchema,
  Order: orderSchema,
  Sale: saleSchema,
  Store: storeSchema,
};

/** Generates an OpenAPI document from the zod schemas of the routes. */
export function registerOpenApi(app: App): void {
  const schemaRegistry = z.registry<{ id?: string }>();
  for (const [id, schema] of Object.entries(COMPONENT_SCHEMAS)) schemaRegistry.add(schema, { id });
  const transformSchema = createJsonSchemaTransform({ schemaRegistry });

  app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Chanjang API', version: packageJson.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema = {}, ...route }) {
      const response = Object.assign({ default: errorResponseSchema }, schema.response);
      // A route without a response schema serves a page, a file or a stream.
      return transformSchema({ ...route, schema: { ...schema, response, hide: !schema.response } });
    },
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
}

export function registerOpenApiRoute(app: App): void {
  app.get('/openapi.json', async () => app.swagger());
}
