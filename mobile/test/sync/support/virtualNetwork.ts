import { transport as defaultTransport } from '@chanjang/server/test/support/testServer';
import axios from 'axios';
import { scheduleTask } from './virtualClock';

const buildErrorResponse = (statusCode, code) => ({ statusCode, body: { code, message: code, details: {} } });

/** The response of each fault that keeps a request from the server. null is a network error. */
const FAULT_RESPONSES = {
  dropRequest: null,
  captivePortal: { statusCode: 200, body: '<html>Sign in to Wi-Fi</html>' },
  rateLimited: buildErrorResponse(429, 'rate_limited'),
  internalError: buildErrorResponse(500, 'internal_error'),
  unavailable: buildErrorResponse(503, 'service_unavailable'),
};

export const FAULTS = [...Object.keys(FAULT_RESPONSES), 'dropResponse'];

/** Returns one phone's connection to the in-process server. `planRequest` selects a request's fault and delays. */
export function createVirtualNetwork(transport = defaultTransport) {
  const network = {
    isOffline: false,
    planRequest: (_request) => ({}),
    requests: [],
    acceptedKeys: new Set(),
    sendRequest,
  };

  async function deliverRequest(request, fault) {
    if (fault in FAULT_RESPONSES) return FAULT_RESPONSES[fault];
    const response = await transport(request);
    if (response.statusCode >= 500) throw new Error(`${request.method} ${request.url} returned ${response.statusCode}`);
    if (response.statusCode < 300 && request.method !== 'GET')
      network.acceptedKeys.add(request.headers['idempotency-key']);
    return fault === 'dropResponse' ? null : response;
  }

  /** An axios adapter. */
  function sendRequest(config) {
    const { 'Content-Type': contentType, ...headers } = config.headers.toJSON();
    const request = {
      method: config.method.toUpperCase(),
      url: axios.getUri(config),
      headers: config.data ? { ...headers, 'content-type': contentType } : headers,
      body: config.data,
    };
    const plan = network.isOffline ? { fault: 'dropRequest' } : network.planRequest(request);
    const { fault, requestDelayMs = 10, responseDelayMs = 10 } = plan;
    network.requests.push(request);

    return new Promise((resolve, reject) => {
      function settleRequest(response) {
        if (response) resolve({ status: response.statusCode, data: response.body, headers: {}, config });
        else reject(new Error('Network Error'));
      }
      scheduleTask(async () => {
        const response = await deliverRequest(request, fault);
        scheduleTask(() => settleRequest(response), responseDelayMs);
      }, requestDelayMs);
    });
  }

  return network;
}
