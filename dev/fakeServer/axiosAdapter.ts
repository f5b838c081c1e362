import { AxiosError, type AxiosAdapter } from 'axios';
import { fakeServer } from './fakeServer';

/** Sends axios requests to the fake server instead of the network. */
export const fakeServerAdapter: AxiosAdapter = async (config) => {
  const fakeResponse = await fakeServer.handleRequest(
    {
      method: config.method ?? 'get',
      url: config.url ?? '',
      query: config.params,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization?.toString(),
      idempotencyKey: config.headers['Idempotency-Key']?.toString(),
    },
    config.timeout,
  );
  if (!fakeResponse) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  const response = {
    status: fakeResponse.status,
    statusText: '',
    data: fakeResponse.body,
    headers: {},
    config,
  };
  if (fakeResponse.status >= 400) {
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }
  return response;
};
