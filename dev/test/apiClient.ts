import { randomInt } from 'node:crypto';
import axios from 'axios';

/** Returns a transport that sends requests to a running server. */
export function createHttpTransport(baseURL = process.env.TEST_API_URL, httpAgent?) {
  return async function sendOverHttp({ method, url, body, headers }) {
    const response = await axios.request({
      baseURL,
      httpAgent,
      method,
      url,
      data: body,
      headers,
      validateStatus: null,
      proxy: false,
    });
    return { statusCode: response.status, headers: response.headers, body: response.data };
  };
}

/** Each request claims a new client address, so tests do not share the rate limit of one. */
export function generateClientAddress() {
  return `127.${randomInt(1, 255)}.${randomInt(256)}.${randomInt(1, 255)}`;
}

/** `send` resolves to the response. The other methods resolve to its body and reject unless the status is 2xx. */
export function createApiClient(transport, token?: string) {
  function sendRequest(method, url, body?, headers?) {
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    return transport({
      method,
      url,
      body,
      headers: { 'x-forwarded-for': generateClientAddress(), ...authorization, ...headers },
    });
  }

  async function requestBody(method, url, body?, headers?) {
    const response = await sendRequest(method, url, body, headers);
    if (response.statusCode >= 300) {
      throw new Error(`${method} ${url} returned ${response.statusCode}: ${JSON.stringify(response.body)}`);
    }
    return response.body;
  }

  return {
    token,
    send: sendRequest,
    get: (url, headers?) => requestBody('GET', url, undefined, headers),
    post: (url, body, headers?) => requestBody('POST', url, body, headers),
    put: (url, body, headers?) => requestBody('PUT', url, body, headers),
    patch: (url, body, headers?) => requestBody('PATCH', url, body, headers),
    delete: (url, headers?) => requestBody('DELETE', url, undefined, headers),
  };
}
