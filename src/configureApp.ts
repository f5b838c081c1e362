import { isAxiosError } from 'axios';
import { ApiError, toApiError } from './lib/apiError';
import { httpClient } from './lib/httpClient';
import { RECORD_KINDS } from './offline/kinds';
import { registerRecordKinds } from './offline/recordKind';
import { registerServices } from './services/registry';
import type { Services } from './services/types';
import { useConnectionStore } from './store/connectionStore';
import { terminateSession, useSessionStore } from './store/sessionStore';

function getAuthorizationHeader(): string | undefined {
  const { session } = useSessionStore.getState();
  return session && `Bearer ${session.accessToken}`;
}

async function handleRequestFailure(error: unknown): Promise<never> {
  if (!isAxiosError(error)) {
    throw error;
  }
  const apiError = toApiError(error);
  useConnectionStore.setState({ isServerReachable: apiError.status !== undefined });
  // A late answer to an earlier session's request must not end the current session.
  const sentHeader = error.config?.headers.Authorization;
  if (apiError.status === 401 && sentHeader && sentHeader === getAuthorizationHeader()) {
    await terminateSession('expired');
  }
  throw apiError;
}

httpClient.interceptors.request.use(
  (config) => {
    config.headers.Authorization = getAuthorizationHeader();
    return config;
  },
  null,
  // The request then carries the token of the session that sent it.
  { synchronous: true },
);

httpClient.interceptors.response.use((response) => {
  useConnectionStore.setState({ isServerReachable: true });
  // An answer to one account's request must not reach the cache of the next.
  const sentHeader = response.config.headers.Authorization;
  if (sentHeader && sentHeader !== getAuthorizationHeader()) {
    throw new ApiError(401, 'SESSION_ENDED', 'You were signed out. Sign in again.');
  }
  return response;
}, handleRequestFailure);

/** An entry point calls this once, before it renders <App>. */
export function configureApp({ apiUrl, services }: { apiUrl: string; services: Services }): void {
  httpClient.defaults.baseURL = apiUrl;
  registerServices(services);
  registerRecordKinds(RECORD_KINDS);
}
