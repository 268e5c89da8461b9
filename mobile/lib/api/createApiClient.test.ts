import { createApiClient } from './createApiClient';

function createClient(response) {
  const options = {
    apiUrl: '',
    getToken: () => 'current',
    getDeviceId: () => 'device',
    getLocale: () => 'ko',
    onReachability: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  const apiClient = createApiClient(options);
  apiClient.defaults.adapter = async (config) => ({ ...response, config, headers: {} });
  return { apiClient, ...options };
}

it('sends the token, the device id and the language', async () => {
  const { apiClient } = createClient({ status: 200, data: '{}' });

  const { config } = await apiClient.get('/me');

  expect(config.headers.toJSON()).toMatchObject({
    authorization: 'Bearer current',
    'x-device-id': 'device',
    'accept-language': 'ko',
  });
});

it('rejects with the code and details of an error response', async () => {
  const { apiClient } = createClient({
    status: 409,
    data: '{"code":"phone_in_use","message":"","details":{"name":"Kim"}}',
  });

  await expect(apiClient.get('/me')).rejects.toMatchObject({
    name: 'ApiError',
    code: 'phone_in_use',
    details: { name: 'Kim' },
  });
});

it("counts a captive portal's page as being offline", async () => {
  const { apiClient, onReachability } = createClient({ status: 200, data: '<html>Log in to Wi-Fi</html>' });

  await expect(apiClient.get('/me')).rejects.toMatchObject({ name: 'NetworkError' });
  expect(onReachability.mock.calls).toEqual([[false]]);
});

it('ignores a 401 for the token of an earlier session', async () => {
  const { apiClient, onUnauthorized } = createClient({ status: 401, data: '{"code":"unauthorized","message":""}' });

  await expect(apiClient.get('/me', { headers: { authorization: 'Bearer earlier' } })).rejects.toMatchObject({
    status: 401,
  });
  expect(onUnauthorized).toHaveBeenCalledTimes(0);
});
