import { SYNC_HEADERS, type ErrorDetails, type Locale } from '@chanjang/core';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';

import { ApiError, errorBodySchema, NetworkError } from './errors';

export const REQUEST_TIMEOUT_MS = 10_000;
const UNAVAILABLE_STATUSES = [502, 503, 504];

type ApiClientOptions = {
  apiUrl: string;
  getToken: () => string | null;
  getDeviceId: () => string | null;
  getLocale: () => Locale;
  /** Called after every request with whether the server was available. */
  onReachability: (isReachable: boolean) => void;
  /** Called when the server rejects the current token. */
  onUnauthorized: (details: ErrorDetails) => void;
};

export function toBearerHeader(token: string): string {
  return `Bearer ${token}`;
}

/** Returns a client whose requests reject with an ApiError or a NetworkError, unless they are cancelled. */
export function createApiClient(options: ApiClientOptions): AxiosInstance {
  const { apiUrl, getToken, getDeviceId, getLocale, onReachability, onUnauthorized } = options;
  const apiClient = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

  function getAuthorization(): string | null {
    const token = getToken();
    return token && toBearerHeader(token);
  }

  function throwNetworkError(message: string): never {
    onReachability(false);
    throw new NetworkError(message);
  }

  function checkResponse(response: AxiosResponse): AxiosResponse {
    const { status, data, config } = response;
    if (status !== 204 && typeof data !== 'object')
      throwNetworkError(`The response with status ${status} is not JSON.`);
    if (status < 300) {
      onReachability(true);
      return response;
    }

    const errorBody = errorBodySchema.safeParse(data).data;
    if (!errorBody) throwNetworkError(`The response with status ${status} has no error code.`);
    onReachability(!UNAVAILABLE_STATUSES.includes(status));
    // A late response to a request of an earlier session must not end the current one.
    if (status === 401 && config.headers.get('authorization') === getAuthorization()) onUnauthorized(errorBody.details);
    throw new ApiError(status, errorBody);
  }

  apiClient.interceptors.request.use((config) => {
    const defaultHeaders = {
      authorization: getAuthorization(),
      'accept-language': getLocale(),
      [SYNC_HEADERS.deviceId]: getDeviceId(),
    };
    for (const [name, value] of Object.entries(defaultHeaders)) {
      if (value && !config.headers.has(name)) config.headers.set(name, value);
    }
    return config;
  });
  apiClient.interceptors.response.use(checkResponse, (error: Error) => {
    const { message } = error;
    if (axios.isCancel(error)) throw error;
    throwNetworkError(message);
  });
  return apiClient;
}
