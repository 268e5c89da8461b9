import type { FastifyServerOptions } from 'fastify';
import type { App } from '../app';

/** Errors are logged without their other properties, where pg puts row values. */
export function createLoggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    hooks: {
      logMethod(args, writeLog) {
        // @fastify/compress logs an error whenever a client disconnects during a response, which phones often do.
        const isClientDisconnect = args[0] instanceof Error && /^premature close$/i.test(args[0].message);
        if (!isClientDisconnect) writeLog.apply(this, args);
      },
    },
    serializers: {
      err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
      req: ({ method }) => ({ method }),
    },
  };
}

/** Logs the route pattern instead of the URL, which can contain a link token or a searched phone number. */
export function registerRequestLog(app: App): void {
  app.addHook('onResponse', async (request, reply) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info(
      { method, route: routeOptions.url, statusCode: reply.statusCode, durationMs },
      'request completed',
    );
  });
}
