/** Returns a transport for createApiClient that calls `app` without a socket. */
export function createInjectTransport(app) {
  return async function sendByInjection(request) {
    const response = await app.inject(request);
    const isJson = response.headers['content-type']?.includes('json');
    return {
      statusCode: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.body,
    };
  };
}
