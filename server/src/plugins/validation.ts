import type { ZodType } from 'zod';
import type { App } from '../app';

export function registerValidation(app: App): void {
  // Many clients send a Content-Type without a body, which Fastify would reject.
  app.addHook('onRequest', async ({ headers }) => {
    const hasBody = headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
  });

  // The ZodError reaches the error handler intact, which describes its issues in the client's language.
  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const result = schema.safeParse(input, { reportInput: true });
    return result.success ? { value: result.data } : { error: result.error };
  });

  // Response schemas type-check the handlers and document the API. They do not filter fields at run time.
  app.setSerializerCompiler(() => (response) => JSON.stringify(response));
}
