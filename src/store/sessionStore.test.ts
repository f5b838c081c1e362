import { fakeServer } from '../../dev/fakeServer/fakeServer';
import { accessTokens } from '../../dev/fakeServer/handlers/accounts';
import { createAdministrator, createStaffMember } from '../../test/factories/accounts';
import { createAttachment } from '../../test/factories/attachments';
import { cachedFileIds, durableFileIds } from '../../test/fakeFileServices';
import { startUserSession } from '../../test/offlineQueue';
import type { AttachedFile } from '../lib/attachedFile';
import { loadAttachment } from '../lib/fileTransfer';
import { sendApiRequest } from '../lib/httpClient';
import { createDurableCopies } from '../offline/fileSteps';

let file: AttachedFile;

async function expireSession(): Promise<void> {
  accessTokens.clear();
  await expect(sendApiRequest('get', '/me', {})).rejects.toMatchObject({ status: 401 });
}

beforeEach(async () => {
  const user = createAdministrator();
  file = createAttachment(user);
  await startUserSession(user);
});

it('deletes downloaded files when the session expires', async () => {
  await loadAttachment(file);
  await expireSession();
  expect([...cachedFileIds]).toEqual([]);
});

it("keeps a draft's files when the session expires", async () => {
  await loadAttachment(file);
  await createDurableCopies([file]);
  await expireSession();
  expect([...durableFileIds]).toEqual([file.id]);
});

it('aborts a download when its session expires', async () => {
  fakeServer.injectFault('get', '/attachments/{attachmentId}', { type: 'delay', durationMs: 5000 });
  const outcome = loadAttachment(file).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(1000);
  await expireSession();
  await jest.advanceTimersByTimeAsync(5000);
  expect(await outcome).toMatchObject({ code: 'SERVER_UNREACHABLE' });
});

it('deletes files that an earlier session left when the next one starts', async () => {
  await loadAttachment(file);
  await startUserSession(createStaffMember());
  expect([...cachedFileIds]).toEqual([]);
});
