import { fakeServer } from '../../dev/fakeServer/fakeServer';
import { createStaffMember } from '../../test/factories/accounts';
import { restartProcess, startUserSession } from '../../test/offlineQueue';
import type { Schema } from '../lib/apiContract';
import { ApiError } from '../lib/apiError';
import { sendApiRequest } from '../lib/httpClient';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../lib/queryClient';
import { terminateSession, storeProfile } from '../store/sessionStore';
import { saveQueryCache, setPersistedQueryData } from './persistedQueries';

let user: Schema<'User'>;

beforeEach(() => {
  user = createStaffMember();
  return startUserSession(user);
});

async function readAfterRestart(name: string) {
  await saveQueryCache();
  await restartProcess();
  return queryClient.getQueryData([name]);
}

function failRefetch(name: string, error: ApiError) {
  return queryClient.prefetchQuery({
    queryKey: [name],
    queryFn: () => Promise.reject(error),
    staleTime: 0,
    retry: false,
    networkMode: 'always',
    ...PERSISTED_QUERY_OPTIONS,
  });
}

it('does not store a query that is not marked as persisted', async () => {
  queryClient.setQueryData(['pay'], 'confidential');
  expect(await readAfterRestart('pay')).toBeUndefined();
});

it('keeps data whose refetch got no answer', async () => {
  setPersistedQueryData(['plan'], 'saved');
  await failRefetch('plan', new ApiError(undefined, 'SERVER_UNREACHABLE', 'No answer.'));
  expect(await readAfterRestart('plan')).toBe('saved');
});

it('drops data whose refetch was refused', async () => {
  setPersistedQueryData(['plan'], 'saved');
  await failRefetch('plan', new ApiError(403, 'FORBIDDEN', 'No access.'));
  expect(await readAfterRestart('plan')).toBeUndefined();
});

it('drops data older than 90 days', async () => {
  setPersistedQueryData(['plan'], 'saved', new Date(2026, 6, 1).getTime());
  expect(await readAfterRestart('plan')).toBeUndefined();
});

it("is cleared when the user's organisation changes", async () => {
  setPersistedQueryData(['plan'], 'saved');
  await storeProfile({ ...user, orgId: 'organisation-2' });
  expect(await readAfterRestart('plan')).toBeUndefined();
});

it('takes no answer that arrives after its session has ended', async () => {
  fakeServer.injectFault('get', '/projects', { type: 'delay', durationMs: 1000 });
  const outcome = sendApiRequest('get', '/projects', {}).catch((error: unknown) => error);
  await terminateSession('signedOut');
  await jest.advanceTimersByTimeAsync(1000);
  expect(await outcome).toMatchObject({ code: 'SESSION_ENDED' });
});
